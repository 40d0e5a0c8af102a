import type { HostedPayment } from '@jabita/core/api/payments';
import { useAppNavigation } from './use-app-navigation';

/** The sheet takes the page's address from the store, so that no link can make it show another. */
export function useShowHostedPage(): (
  orderId: string,
  page: HostedPayment,
) => void | Promise<void> {
  const navigation = useAppNavigation();
  return (orderId) => navigation.navigate('Payment', { orderId });
}
