import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './use-is-wide';

/** The room to leave for the home bar, unless a tab bar already stands over it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInTabs && !isWide ? 0 : bottom;
}
