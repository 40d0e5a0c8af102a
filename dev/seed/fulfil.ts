import { changeStatusAsStaff } from '@jabita/backend/orders/change-status';
import { markMissing } from '@jabita/backend/orders/mark-missing';
import { addNote } from '@jabita/backend/orders/notes';
import { sendRefund } from '@jabita/backend/refunds/send-refund';
import type { OrderRow } from '@jabita/backend/store/orders';
import { nextStep } from '@jabita/core/order-moves';
import { isClosed, type OrderStatus } from '@jabita/core/order-status';
import { HOUR, MINUTE } from '@jabita/core/time';
import type { Stage } from './stage';
import type { Story } from './stories';

const NIGHT_MS = 17 * HOUR;
const SHIFT_MS = 6.5 * HOUR;
const SINCE_LAST_MOVE_MS = 35 * MINUTE;

/** The staff's part of a story: the next day's shift for a closed order, else spread until now. */
export async function fulfil(stage: Stage, story: Story, order: OrderRow): Promise<void> {
  const { parts, staffId, deliveryPicture } = stage;
  const moves = movesBetween(order.status, story.status);
  const spanMs = isClosed(story.status) ? SHIFT_MS : story.ago - SINCE_LAST_MOVE_MS;
  if (isClosed(story.status)) parts.clock.advance(NIGHT_MS);

  for (const { from, to } of moves) {
    parts.clock.advance(spanMs / moves.length);
    const note = to === story.status ? story.note : undefined;
    await changeStatusAsStaff(parts, staffId, order.id, { from, to, note });
    if (to === 'preparing') await markWhatIsMissing(stage, story, order.id);
  }
  if (story.status === 'delivered') {
    await addNote(parts, staffId, order.id, { fields: {}, file: deliveryPicture });
  }
}

function movesBetween(
  from: OrderStatus,
  last: OrderStatus,
): { from: OrderStatus; to: OrderStatus }[] {
  const to = from === 'paid' && last === 'cancelled' ? last : nextStep(from);
  return from === last || !to ? [] : [{ from, to }, ...movesBetween(to, last)];
}

async function markWhatIsMissing(
  { parts, staffId, product }: Stage,
  { missing }: Story,
  orderId: string,
): Promise<void> {
  if (!missing) return;
  parts.clock.advance(20 * MINUTE);
  const items = [{ productId: product(missing.sku).id, missingQty: 1 }];
  await markMissing(parts, staffId, orderId, { items, note: missing.note });
  for (const { id } of await parts.store.refunds.of(orderId)) await sendRefund(parts, id);
}
