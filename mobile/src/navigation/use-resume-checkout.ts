import { useEffect } from 'react';
import { useAppNavigation } from '../hooks/use-app-navigation';
import { useShell } from '../hooks/use-shell';
import { selectUnanswered } from '../store/checkout';

/** An app that was closed while an order awaited its answer opens where that answer is fetched. */
export function useResumeCheckout(): void {
  const { store } = useShell().account;
  const navigation = useAppNavigation();
  useEffect(() => {
    if (selectUnanswered(store.getState()) && navigation.isFocused())
      navigation.navigate('Checkout');
  }, [store, navigation]);
}
