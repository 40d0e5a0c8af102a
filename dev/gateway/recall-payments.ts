import type { Tables } from '@jabita/backend/store/store';
import { openPayment, type GatewayPayment } from './payments';

const ORDERS_RECALLED = 2000;

/** A database outlives the gateway's memory, and an order of an earlier run may need a refund. */
export async function recallPayments(
  store: Tables,
  payments: Map<string, GatewayPayment>,
): Promise<void> {
  for (const order of await store.orders.queue({ words: [], limit: ORDERS_RECALLED })) {
    for (const { gatewayRef, state, amountCents } of await store.payments.of(order.id)) {
      if (!gatewayRef || state !== 'succeeded') continue;
      const payment = openPayment(gatewayRef, {
        orderNumber: order.number,
        amountCents,
        currency: order.currency,
        method: order.paymentMethod,
        language: 'es',
        returnUrl: '',
        expiresAt: order.payBy.toISOString(),
      });
      payment.report.state = state;
      payments.set(gatewayRef, payment);
    }
  }
}
