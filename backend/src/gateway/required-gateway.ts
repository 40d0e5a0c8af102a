import { ServiceFailure } from '../http/failures';
import type { PaymentGateway } from './payment-gateway';

/** A job that was queued while there was a gateway waits for its settings to come back. */
export function required(gateway: PaymentGateway | null): PaymentGateway {
  if (!gateway) throw new ServiceFailure('No gateway is set');
  return gateway;
}
