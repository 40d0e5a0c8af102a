import type { GivenBack } from '@jabita/core/api/orders';
import { deliveryDeadline } from '@jabita/core/delivery';
import { findMove, type Mover } from '@jabita/core/order-moves';
import { isClosed, isUnpaid, type OrderStatus } from '@jabita/core/order-status';
import { settleCancellation, type Settlement } from '@jabita/core/settlement';
import { ApiError, invalidField } from '../http/api-error';
import { recordOrderPoints } from '../rewards/points';
import { rewardReferral } from '../rewards/referrals';
import type { OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';
import { queueRankOf } from './queue-rank';
import { recordEvent } from './record-event';
import { recordPayment } from './record-payment';
import { settleOrder } from './settle-order';

export interface Move {
  to: OrderStatus;
  by: Mover;
  actorId?: string | null;
  note?: string | null;
  transferKey?: string;
}

/** The only way that an order's status changes. The order must be held by `lockOrder`. */
export async function moveOrder(tx: Transaction, order: OrderRow, move: Move): Promise<OrderRow> {
  const rule = findMove(order.status, move.to, move.by);
  if (!rule) throw new ApiError('move_not_allowed', { status: order.status });
  if (rule.needsNote && !move.note) throw invalidField('note', { code: 'required' });

  const at = tx.now();
  const times = {
    expectedBy: move.to === 'paid' ? deliveryDeadline(order.speed, at) : order.expectedBy,
    closedAt: isClosed(move.to) ? at : null,
  };
  const changes = { ...times, status: move.to, queueRank: queueRankOf({ ...order, ...times }) };
  await tx.orders.update(order.id, changes);

  const { settlement, givenBack } = await moveMoneyAndPoints(tx, order, move);
  const moved = { ...order, ...changes, ...settlement };
  await recordEvent(tx, moved, {
    ...move,
    kind: 'moved',
    previousStatus: order.status,
    givenBack,
    at,
  });
  return moved;
}

async function moveMoneyAndPoints(
  tx: Transaction,
  order: OrderRow,
  { to, actorId = null, transferKey }: Move,
): Promise<{ settlement?: Settlement; givenBack?: GivenBack }> {
  if (to === 'paid' && order.status === 'awaiting_transfer') {
    await recordPayment(tx, order, {
      state: 'succeeded',
      paysOrder: true,
      idempotencyKey: transferKey ?? null,
    });
  }
  if (to === 'delivered') {
    await recordOrderPoints(tx, order, 'order', order.pointsEarned);
    await rewardReferral(tx, order);
  }
  if (to === 'cancelled') {
    const settlement = settleCancellation(order, { paid: !isUnpaid(order.status) });
    const returned = await settleOrder(tx, order, settlement, {
      reason: 'cancelled',
      recordedBy: actorId,
    });
    return { settlement, givenBack: { ...returned, items: [] } };
  }
  return {};
}
