import type { HostedPayment } from '@jabita/core/api/payments';

/** Gateways refuse to be framed, so the browser goes there, and comes back by `returnUrl`. */
export function useShowHostedPage(): (orderId: string, page: HostedPayment) => void {
  return (_orderId, { url }) => location.assign(url);
}
