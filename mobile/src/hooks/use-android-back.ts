import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppNavigation } from './use-app-navigation';

/** While `isWanted`, Android's Back does this instead of leaving the screen. */
export function useAndroidBack(isWanted: boolean, act: () => void): void {
  const navigation = useAppNavigation();
  const onBack = useEffectEvent(() => {
    if (navigation.isFocused()) act();
    return navigation.isFocused();
  });

  useEffect(() => {
    if (!isWanted || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, [isWanted]);
}
