import type { GivenBack } from '@jabita/core/api/orders';
import type { MissingItems } from '@jabita/core/api/staff-orders';
import { canHaveMissingItems } from '@jabita/core/order-status';
import { isAllMissing, settleMissing } from '@jabita/core/settlement';
import { ApiError, invalidField } from '../http/api-error';
import type { Parts } from '../parts';
import { lockOrder } from '../store/locks';
import type { OrderRow } from '../store/orders';
import { recordEvent } from './record-event';
import { settleOrder } from './settle-order';

/** The counts are absolute, so sending the same ones again changes nothing. */
export function markMissing(
  { store }: Parts,
  staffId: string,
  orderId: string,
  { items: counts, note }: MissingItems,
): Promise<OrderRow> {
  return store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!canHaveMissingItems(order.status)) throw new ApiError('order_not_paid');

    const newlyMissing = risesOf(order, counts).filter((rise) => rise.qty > 0);
    if (newlyMissing.length === 0) return order;

    const items = order.items.map((item) => ({
      ...item,
      ...counts.find((count) => count.productId === item.productId),
    }));
    if (isAllMissing(items) && order.status !== 'delivered') throw new ApiError('cancel_instead');

    for (const { productId, missingQty } of counts) {
      await tx.orders.setMissingQty(orderId, productId, missingQty);
    }
    const settlement = settleMissing(order, items);
    const returned = await settleOrder(tx, order, settlement, {
      reason: 'missing_items',
      recordedBy: staffId,
    });
    await recordEvent(tx, order, {
      kind: 'missing_items',
      by: 'staff',
      actorId: staffId,
      note,
      givenBack: { ...returned, items: newlyMissing },
    });
    return { ...order, ...settlement, items };
  });
}

function risesOf(order: OrderRow, counts: MissingItems['items']): GivenBack['items'] {
  return counts.map(({ productId, missingQty }, index) => {
    const item = order.items.find((candidate) => candidate.productId === productId);
    if (!item) throw invalidField(`items.${index}.productId`, { code: 'invalid' });
    if (missingQty > item.qty) {
      throw invalidField(`items.${index}.missingQty`, { code: 'too_big', limit: item.qty });
    }
    if (missingQty < item.missingQty) throw new ApiError('missing_only_rises', { productId });
    return { productId, qty: missingQty - item.missingQty };
  });
}
