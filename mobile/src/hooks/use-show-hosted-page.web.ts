import type { HostedPayment } from '@jabita/core/api/payments';
import { TIMEOUT_MS } from '../services/http';

/** Resolves if the app is still here after all: Back restored it, or the other page never came. */
function leaveFor(url: string): Promise<void> {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
    setTimeout(resolve, TIMEOUT_MS);
    location.assign(url);
  });
}

/** Gateways refuse to be framed, so the browser goes there, and comes back by `returnUrl`. */
export function useShowHostedPage(): (orderId: string, page: HostedPayment) => Promise<void> {
  return (_orderId, { url }) => leaveFor(url);
}
