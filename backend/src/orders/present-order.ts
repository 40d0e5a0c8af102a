import type { Order, OrderDetail, OrderEvent } from '@jabita/core/api/orders';
import type { StaffOrder } from '@jabita/core/api/staff-orders';
import { peopleFinder } from '../auth/people';
import { imageUrl } from '../media/image-url';
import type { Parts } from '../parts';
import { presentRefund, presentRefundsToStaff } from '../refunds/present-refunds';
import type { Settings } from '../settings/settings';
import type { EventRow, OrderRow } from '../store/orders';

// A route's reply schema drops the fields of a row that it does not name.

export function presentOrder(settings: Settings, row: OrderRow): Order {
  return {
    // V8 is several times slower to add a field after a spread than before it.
    trackingUrl: row.trackingToken && `${settings.publicUrl}/t/${row.trackingToken}`,
    ...row,
    items: row.items.map((item) => ({
      imageUrl: item.imageId && imageUrl(settings, item.imageId),
      ...item,
    })),
    payBy: row.payBy.toISOString(),
    expectedBy: row.expectedBy?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export function presentEvent({ publicUrl }: Settings, row: EventRow): OrderEvent {
  return {
    ...row,
    photoUrl: row.photoId && `${publicUrl}/photos/${row.photoId}`,
    at: row.at.toISOString(),
  };
}

export async function presentOrderDetail(
  { store, settings }: Parts,
  row: OrderRow,
): Promise<OrderDetail> {
  const refunds = await store.refunds.of(row.id);
  return { ...presentOrder(settings, row), refunds: refunds.map(presentRefund) };
}

export async function presentOrderToStaff(
  { store, settings }: Parts,
  row: OrderRow,
): Promise<StaffOrder> {
  const [events, payments, refunds] = await Promise.all([
    store.events.of(row.id),
    store.payments.of(row.id),
    store.refunds.of(row.id),
  ]);
  const personWith = await peopleFinder(store, [
    row.profileId,
    ...events.map((event) => event.actorId),
  ]);
  return {
    ...presentOrder(settings, row),
    sender: personWith(row.profileId),
    events: events.map((event) => ({
      ...presentEvent(settings, event),
      actorId: event.actorId,
      actor: personWith(event.actorId),
    })),
    payments: payments.map((payment) => ({
      ...payment,
      updatedAt: payment.updatedAt.toISOString(),
    })),
    refunds: await presentRefundsToStaff(store, refunds),
  };
}
