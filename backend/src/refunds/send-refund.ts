import { sumOf } from '@jabita/core/money';
import { required } from '../gateway/required-gateway';
import { ApiError, found } from '../http/api-error';
import { publishOrder } from '../live/publish-order';
import type { Parts } from '../parts';
import { lockOrder } from '../store/locks';
import type { RefundRow } from '../store/payments';
import type { Store } from '../store/store';

/** A job. The gateway knows a refund by our id, so a lost answer cannot double it. */
export async function sendRefund({ store, gateway }: Parts, refundId: string): Promise<void> {
  const refund = found(await store.refunds.get(refundId));
  if (refund.state !== 'pending') return;

  const payment = found(await store.payments.get(refund.paymentId));
  await required(gateway).refund(found(payment.gatewayRef), refund.id, refund.amountCents);
  await recordSent(store, refund, null);
}

/** Staff say that they have transferred the money back. */
export async function markRefundSent(
  { store }: Parts,
  refundId: string,
  staffId: string,
): Promise<RefundRow> {
  const refund = found(await store.refunds.get(refundId));
  if (refund.state === 'pending') throw new ApiError('refund_not_owed');
  return recordSent(store, refund, staffId);
}

function recordSent(
  store: Store,
  { id, orderId }: RefundRow,
  sentBy: string | null,
): Promise<RefundRow> {
  return store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const refund = found(await tx.refunds.get(id));
    if (refund.state === 'sent') return refund;

    const sent = { state: 'sent', sentBy, sentAt: tx.now() } as const;
    await tx.refunds.update(id, sent);

    const payment = found(await tx.payments.get(refund.paymentId));
    const sentBack = (await tx.refunds.of(orderId)).filter(
      ({ paymentId, state }) => paymentId === payment.id && state === 'sent',
    );
    if (sumOf(sentBack, ({ amountCents }) => amountCents) === payment.amountCents) {
      await tx.payments.update(payment.id, { state: 'refunded', updatedAt: sent.sentAt });
    }
    publishOrder(tx, order);
    return { ...refund, ...sent };
  });
}
