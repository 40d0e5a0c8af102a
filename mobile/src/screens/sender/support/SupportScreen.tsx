import { useState, type ReactNode } from 'react';
import { Signpost } from '../../../components/states/Signpost';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { ContactOptions } from './ContactOptions';

export function SupportScreen({ route, navigation }: ScreenProps<'Support'>): ReactNode {
  const { t } = useWording();
  const [replyAddress, setReplyAddress] = useState<string>();
  return (
    <Screen>
      <TopBar title={t('screens.Support')} />
      {replyAddress === undefined ? (
        <ContactOptions orderNumber={route.params?.orderNumber} onSent={setReplyAddress} />
      ) : (
        <Signpost
          icon="checkmark-circle"
          tone="success"
          title={t('support.sentTitle')}
          message={t('support.sentMessage', { email: replyAddress })}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
