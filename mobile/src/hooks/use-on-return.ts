import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from './use-app-navigation';

/** Runs when a screen that stayed mounted is looked at again. */
export function useOnReturn(act: () => unknown): void {
  const navigation = useAppNavigation();
  const onReturn = useEffectEvent(act);
  useEffect(() => {
    let hasLeft = false;
    const listeners = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && onReturn()),
    ];
    return () => listeners.forEach((stop) => stop());
  }, [navigation]);
}
