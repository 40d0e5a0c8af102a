import { and, count, eq, like, lt, sql, type SQL } from 'drizzle-orm';
import type { OrderTables, QueueScope, QueueSearch } from '../../store/orders';
import { orders } from '../schema/orders';
import { orderWithItems } from './order-selections';
import type { Db } from './statements';

export type Queue = Pick<OrderTables['orders'], 'queue' | 'countByStatus'>;

export function queueOn(db: Db): Queue {
  return {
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
  };
}

function within({ provinceId, rankBelow }: QueueScope): SQL | undefined {
  return and(
    provinceId && eq(orders.provinceId, provinceId),
    rankBelow === undefined ? undefined : lt(orders.queueRank, rankBelow),
  );
}

function matches({ status, profileId, words, after, ...scope }: QueueSearch): SQL | undefined {
  return and(
    within(scope),
    status && eq(orders.status, status),
    profileId ? eq(orders.profileId, profileId) : undefined,
    after && sql`(${orders.queueRank}, ${orders.number}) > (${after.queueRank}, ${after.number})`,
    ...words.map((word) => like(orders.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`)),
  );
}
