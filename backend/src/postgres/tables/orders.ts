import { UNPAID_STATUSES } from '@jabita/core/order-status';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  like,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {
  OrderItemRow,
  OrderRow,
  OrderTables,
  QueueScope,
  QueueSearch,
} from '../../store/orders';
import { events, orderItems, orders, photos } from '../schema/orders';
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

const orderWithItems = {
  ...getTableColumns(orders),
  items: sql<OrderItemRow[]>`(
    select json_agg(item) from (
      select product_id as "productId", name_es as "nameEs", name_en as "nameEn", unit,
        keep_cold as "keepCold", image_id as "imageId", unit_price_cents as "unitPriceCents",
        qty, missing_qty as "missingQty"
      from order_items where order_id = orders.id order by position
    ) item
  )`,
};

type Finder = (args: object) => Promise<OrderRow[]>;

export function orderTables(db: Db): OrderTables {
  return {
    orders: orderTable(db),
    events: { ...rowsOf(db, events), of: listerBy(db, events, events.orderId) },
    photos: rowsOf(db, photos),
  };
}

function orderTable(db: Db): OrderTables['orders'] {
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
  const byNumbers = finder(isAnyOf(orders.number, arg('numbers')));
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
    byNumbers: (numbers) => byNumbers({ numbers }),
    byIdempotencyKey: (profileId, key) => first(byKey({ profileId, key })),
    byTrackingToken: (token) => first(byToken({ token })),
    lock: (id) => first(lock({ id })),
    lockAllOf: (profileId) => lockAll({ profileId }),
    history: (profileId, slice) => history({ profileId, ...slice }),
    countUnpaid: async (profileId) => (await unpaid({ profileId })).length,
    queue: (search) =>
      db
        .select(orderWithItems)
        .from(orders)
        .where(matches(search))
        .orderBy(orders.queueRank, orders.number)
        .limit(search.limit),
    countByStatus: (scope) =>
      db
        .select({ status: orders.status, count: count() })
        .from(orders)
        .where(within(scope))
        .groupBy(orders.status),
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

function within({ provinceId, rankBelow }: QueueScope): SQL | undefined {
  return and(
    provinceId && eq(orders.provinceId, provinceId),
    rankBelow === undefined ? undefined : lt(orders.queueRank, rankBelow),
  );
}

function matches({ status, words, after, ...scope }: QueueSearch): SQL | undefined {
  return and(
    within(scope),
    status && eq(orders.status, status),
    after && sql`(${orders.queueRank}, ${orders.number}) > (${after.queueRank}, ${after.number})`,
    ...words.map((word) => like(orders.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`)),
  );
}
