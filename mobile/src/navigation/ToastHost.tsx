import { SECOND } from '@jabita/core/time';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { useWording } from '../i18n/wording';
import { useAppDispatch, useAppSelector } from '../store/store';
import { toastHidden } from '../store/toast';
import { layout } from '../theme/layout';
import { themedStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import type { StackRoutes } from '../types/routes';

const TIME_TO_NOTICE_MS = 2 * SECOND;
const TIME_TO_TAP_MS = 5 * SECOND;
const READING_MS_PER_LETTER = 70;

interface Props {
  navigation: NavigationContainerRef<StackRoutes>;
}

/**
 * Below the top bar, so that a toast covers neither Back nor a screen's main button. Tracking has
 * the order's status there, and no such button, so its toasts go at the bottom.
 */
function useEdge(navigation: Props['navigation']): ViewStyle {
  const { top, bottom } = useSafeAreaInsets();
  const isTracking = useSyncExternalStore(
    useCallback((onMove) => navigation.addListener('state', onMove), [navigation]),
    () => navigation.isReady() && navigation.getCurrentRoute()?.name === 'Order',
  );
  return isTracking ? { bottom: bottom + size.bar } : { top: top + size.bar };
}

export function ToastHost({ navigation }: Props): ReactNode {
  const styles = useStyles();
  const edge = useEdge(navigation);
  const { failureText } = useWording();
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
    <View role="status" style={[styles.place, edge]}>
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
