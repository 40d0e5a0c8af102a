import type { OrderRow, OrderTables, QueueScope } from '@jabita/backend/store/orders';
import { isUnpaid, ORDER_STATUSES } from '@jabita/core/order-status';
import type { Database, Immediate } from './database';

type Ranked = Pick<OrderRow, 'queueRank' | 'number'>;

function byUrgency(a: Ranked, b: Ranked): number {
  return a.queueRank - b.queueRank || a.number.localeCompare(b.number);
}

export function aboutAnyOf(orderIds: string[]): (row: { orderId: string }) => boolean {
  return (row) => orderIds.includes(row.orderId);
}

export function orderTables({ orders, events, photos }: Database): Immediate<OrderTables> {
  const within = ({ provinceId, rankBelow = Infinity }: QueueScope): OrderRow[] =>
    orders.where(
      (order) => order.queueRank < rankBelow && (!provinceId || order.provinceId === provinceId),
    );

  return {
    orders: {
      ...orders.byId,
      getMany: orders.getMany,
      lock: orders.get,
      lockAllOf: (profileId) => orders.where({ profileId }),
      byIdempotencyKey: (profileId, idempotencyKey) => orders.find({ profileId, idempotencyKey }),
      byTrackingToken: (trackingToken) => orders.find({ trackingToken }),
      byNumbers: (numbers) => orders.where((order) => numbers.includes(order.number)),
      history: (profileId, slice) => orders.slice({ profileId }, slice),
      countUnpaid: (profileId) =>
        orders.where({ profileId }).filter(({ status }) => isUnpaid(status)).length,
      queue: ({ status, profileId, words, after, limit, ...scope }) =>
        within(scope)
          .filter((order) => !status || order.status === status)
          .filter((order) => !profileId || order.profileId === profileId)
          .filter((order) => words.every((word) => order.searchText.includes(word)))
          .filter((order) => !after || byUrgency(order, after) > 0)
          .sort(byUrgency)
          .slice(0, limit),
      countByStatus: (scope) =>
        ORDER_STATUSES.map((status) => ({
          status,
          count: within(scope).filter((order) => order.status === status).length,
        })),
      tryInsert: (row) => orders.insertUnless({ number: row.number }, row),
      setMissingQty(orderId, productId, missingQty) {
        const items = orders
          .get(orderId)
          ?.items.map((item) => (item.productId === productId ? { ...item, missingQty } : item));
        orders.update(orderId, { items });
      },
    },
    events: {
      ...events.byId,
      of: (orderId) => events.where({ orderId }),
      anonymize(ids, senderId) {
        for (const { id, actorId } of events.where(aboutAnyOf(ids))) {
          events.update(id, {
            actorId: actorId === senderId ? null : actorId,
            note: null,
            photoId: null,
          });
        }
      },
    },
    photos: { ...photos.byId, deleteOf: (ids) => photos.deleteWhere(aboutAnyOf(ids)) },
  };
}
