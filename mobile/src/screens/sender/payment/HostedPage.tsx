import type { HostedPayment } from '@jabita/core/api/payments';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { Signpost } from '../../../components/states/Signpost';
import { useWording } from '../../../i18n/wording';
import { useColors } from '../../../theme/theme';
import { destinationOf } from './destination';

interface Props {
  page: HostedPayment;
  onReturn(): void;
  onAppLink(url: string): void;
}

/** Injects no script and listens for no message: either would turn Apple Pay off. */
export function HostedPage({ page, onReturn, onAppLink }: Props): ReactNode {
  const { t } = useWording();
  const { link } = useColors();
  const [hasFailed, setHasFailed] = useState(false);
  const fail = (): void => setHasFailed(true);

  function shouldLoad({ url }: { url: string }): boolean {
    const destination = destinationOf(url, page.returnUrl);
    if (destination.kind === 'return') onReturn();
    if (destination.kind === 'app') onAppLink(destination.url);
    return destination.kind === 'page';
  }

  // Android does not ask before it follows a form's POST.
  function noticeReturn({ url }: { url: string }): void {
    if (destinationOf(url, page.returnUrl).kind === 'return') onReturn();
  }

  if (hasFailed) {
    return (
      <Signpost
        icon="cloud-offline-outline"
        tone="warning"
        title={t('payment.sheet.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <WebView
      source={{ uri: page.url }}
      // The library's own handling of other schemes asks `canOpenURL`, which denies unlisted apps.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={noticeReturn}
      enableApplePay
      paymentRequestEnabled
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator size="large" color={link} style={StyleSheet.absoluteFill} />
      )}
      onError={fail}
      // A page that explains a declined card may come with a 4xx.
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
