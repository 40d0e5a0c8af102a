import { UNPAID_STATUSES } from '@jabita/core/order-status';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { OrderRow, OrderTables } from '../../store/orders';
import { events, orderItems, orders, photos } from '../schema/orders';
import { orderSummary, orderWithItems } from './order-selections';
import { queueOn, type Queue } from './queue';
import { listerBy, rowsOf } from './rows';
import {
  arg,
  first,
  isAnyOf,
  prepared,
  rowArgs,
  rowsFromJson,
  run,
  wrote,
  type Db,
} from './statements';

type Finder = (args: object) => Promise<OrderRow[]>;

export function orderTables(db: Db): OrderTables {
  return {
    orders: { ...orderTable(db), ...queueOn(db) },
    events: {
      ...rowsOf(db, events),
      of: listerBy(db, events, events.orderId),
      anonymize: (ids, senderId) =>
        run(
          db
            .update(events)
            .set({
              actorId: sql`nullif(${events.actorId}, ${senderId})`,
              note: null,
              photoId: null,
            })
            .where(isAnyOf(events.orderId, ids)),
        ),
    },
    photos: {
      ...rowsOf(db, photos),
      deleteOf: (ids) => run(db.delete(photos).where(isAnyOf(photos.orderId, ids))),
    },
  };
}

function orderTable(db: Db): Omit<OrderTables['orders'], keyof Queue> {
  const finder = (condition?: SQL): Finder =>
    prepared(() => db.select(orderWithItems).from(orders).where(condition));

  // A statement that waited for a lock would still see the items as they were before it waited.
  const locker = (condition: SQL): Finder => {
    const lock = prepared(() =>
      db
        .select({ id: orders.id })
        .from(orders)
        .where(condition)
        .orderBy(orders.id)
        .for('no key update'),
    );
    const find = finder(condition);
    return (args) => lock(args).then(() => find(args));
  };

  const hasId = eq(orders.id, arg('id'));
  const ofSender = eq(orders.profileId, arg('profileId'));
  const get = finder(hasId);
  const getMany = finder(isAnyOf(orders.id, arg('ids')));
  const byKey = finder(and(ofSender, eq(orders.idempotencyKey, arg('key'))));
  const byToken = finder(eq(orders.trackingToken, arg('token')));
  const lock = locker(hasId);
  const lockAll = locker(ofSender);
  const history = prepared(() =>
    db
      .select(orderWithItems)
      .from(orders)
      .where(and(ofSender, lt(orders.seq, arg('beforeSeq'))))
      .orderBy(desc(orders.seq))
      .limit(arg('limit')),
  );
  const unpaid = prepared(() =>
    db
      .select({ id: orders.id })
      .from(orders)
      .where(and(ofSender, inArray(orders.status, UNPAID_STATUSES))),
  );
  const insert = prepared(() =>
    db.insert(orders).values(rowArgs(orders)).onConflictDoNothing({ target: orders.number }),
  );
  const insertItems = prepared(() =>
    db.insert(orderItems).select(rowsFromJson(orderItems, arg('json'))),
  );

  return {
    get: (id) => first(get({ id })),
    getMany: (ids) => getMany({ ids }),
    byNumbers: (numbers) =>
      db.select(orderSummary).from(orders).where(isAnyOf(orders.number, numbers)),
    byIdempotencyKey: (profileId, key) => first(byKey({ profileId, key })),
    byTrackingToken: (token) => first(byToken({ token })),
    lock: (id) => first(lock({ id })),
    lockAllOf: (profileId) => lockAll({ profileId }),
    history: (profileId, slice) => history({ profileId, ...slice }),
    countUnpaid: async (profileId) => (await unpaid({ profileId })).length,
    async tryInsert(row) {
      if (!(await wrote(insert(row)))) return false;
      const items = row.items.map((item, position) => ({ ...item, orderId: row.id, position }));
      return wrote(insertItems({ json: JSON.stringify(items) }));
    },
    update: rowsOf(db, orders).update,
    setMissingQty: (orderId, productId, missingQty) =>
      run(
        db
          .update(orderItems)
          .set({ missingQty })
          .where(and(eq(orderItems.orderId, orderId), eq(orderItems.productId, productId))),
      ),
  };
}
