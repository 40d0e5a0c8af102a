import { randomUUID } from 'node:crypto';
import { publishOrder } from '../live/publish-order';
import type { EventRow, OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';

type Happening = Pick<EventRow, 'kind' | 'by'> &
  Partial<Pick<EventRow, 'previousStatus' | 'actorId' | 'note' | 'photoId' | 'givenBack' | 'at'>>;

/** Adds to an order's timeline, and tells whoever should hear of it. */
export async function recordEvent(
  tx: Transaction,
  order: OrderRow,
  happening: Happening,
): Promise<EventRow> {
  const event: EventRow = {
    id: randomUUID(),
    orderId: order.id,
    status: order.status,
    kind: happening.kind,
    by: happening.by,
    previousStatus: happening.previousStatus ?? null,
    actorId: happening.actorId ?? null,
    // An anonymised order takes no new words about its people.
    note: (order.profileId && happening.note) || null,
    photoId: happening.photoId ?? null,
    givenBack: happening.givenBack ?? null,
    at: happening.at ?? tx.now(),
  };
  await tx.events.insert(event);
  publishOrder(tx, order);
  if (deservesMessage(event)) tx.queue({ name: 'announce_event', id: event.id });
  return event;
}

function deservesMessage({ kind, status }: EventRow): boolean {
  // Someone who pays by card is still in the app. Someone who transfers needs the details later.
  return kind === 'placed' ? status === 'awaiting_transfer' : kind !== 'note';
}
