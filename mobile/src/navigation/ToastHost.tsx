import { SECOND } from '@jabita/core/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { useAppNavigation } from '../hooks/use-app-navigation';
import { useWording } from '../i18n/wording';
import { useAppDispatch, useAppSelector } from '../store/store';
import { toastHidden } from '../store/toast';
import { layout } from '../theme/layout';
import { themedStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

const TIME_TO_NOTICE_MS = 2 * SECOND;
const TIME_TO_TAP_MS = 5 * SECOND;
const READING_MS_PER_LETTER = 70;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { failureText } = useWording();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const { text = '', orderId, failure } = toast ?? {};
  const words = failure ? failureText(failure) : text;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(words);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      (toast.orderId ? TIME_TO_TAP_MS : TIME_TO_NOTICE_MS) + words.length * READING_MS_PER_LETTER,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast, words]);

  function open(): void {
    dispatch(toastHidden());
    if (orderId) navigation.navigate('Order', { orderId });
  }

  return (
    // Below the top bar, so that it covers neither Back nor a screen's main button.
    <View role="status" style={[styles.place, { top: top + size.bar }]}>
      {toast && (
        <Tappable onPress={open} style={styles.toast}>
          <Icon name={failure ? 'alert-circle' : 'information-circle'} color="page" />
          <Text variant="strong" color="page" style={layout.shrink}>
            {words}
          </Text>
          {orderId !== undefined && <Icon name="chevron-forward" color="page" />}
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shade}`,
  },
}));
