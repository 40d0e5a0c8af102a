import { randomUUID } from 'node:crypto';
import type { HowToPay, TransferInstructions } from '@jabita/core/api/payments';
import { LIMITS } from '@jabita/core/limits';
import { appPaths } from '@jabita/core/links';
import { isUnpaid } from '@jabita/core/order-status';
import { usesGateway } from '@jabita/core/payment-methods';
import { required } from '../gateway/required-gateway';
import { ApiError, ownedBy } from '../http/api-error';
import { moveOrder } from '../orders/move-order';
import { recordPayment } from '../orders/record-payment';
import type { Parts } from '../parts';
import { transferAccountFor } from '../settings/offered-methods';
import type { Settings } from '../settings/settings';
import type { ProfileRow } from '../store/accounts';
import { lockOrder } from '../store/locks';
import type { OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';
import { queueNextCheck } from './check-payment';

/** Opens a new attempt at the gateway, or gives the instructions for a transfer. */
export async function startPayment(
  parts: Parts,
  sender: ProfileRow,
  orderId: string,
): Promise<HowToPay> {
  const { store, settings, gateway, log } = parts;
  // Stored before the gateway hears of it, so no money can arrive under a reference we lack.
  const gatewayRef = randomUUID();

  const order = await store.transaction(async (tx) => {
    const locked = ownedBy(sender.id, await lockOrder(tx, orderId));
    if (!isUnpaid(locked.status) || tx.now() >= locked.payBy) {
      throw new ApiError('not_payable', { status: locked.status });
    }
    if (!usesGateway(locked.paymentMethod)) return locked;
    if (!gateway) throw new ApiError('method_unavailable');
    return recordAttempt(tx, locked, gatewayRef);
  });
  if (!usesGateway(order.paymentMethod)) return transferInstructions(settings, order);

  const returnUrl = `${settings.appUrl}/${appPaths.confirmation(order.id)}`;
  try {
    const url = await required(gateway).open(gatewayRef, {
      orderNumber: order.number,
      amountCents: order.totalCents,
      currency: order.currency,
      method: order.paymentMethod,
      language: sender.language,
      returnUrl,
      expiresAt: order.payBy.toISOString(),
    });
    return { kind: 'hosted', url, returnUrl };
  } catch (error) {
    log.error({ err: error, orderId }, 'payment not opened');
    throw new ApiError('gateway_unavailable');
  }
}

async function recordAttempt(
  tx: Transaction,
  order: OrderRow,
  gatewayRef: string,
): Promise<OrderRow> {
  if ((await tx.payments.of(order.id)).length >= LIMITS.paymentAttempts) {
    throw new ApiError('too_many_attempts', { limit: LIMITS.paymentAttempts });
  }
  queueNextCheck(tx, await recordPayment(tx, order, { state: 'pending', gatewayRef }), order);
  if (order.status !== 'payment_failed') return order;
  return moveOrder(tx, order, { to: 'awaiting_payment', by: 'sender', actorId: order.profileId });
}

function transferInstructions(settings: Settings, order: OrderRow): TransferInstructions {
  const account = transferAccountFor(settings, order.paymentMethod, order.currency);
  if (!account) throw new ApiError('method_unavailable');
  return {
    ...account,
    kind: 'transfer',
    reference: order.number,
    amountCents: order.totalCents,
    currency: order.currency,
    payBy: order.payBy.toISOString(),
  };
}
