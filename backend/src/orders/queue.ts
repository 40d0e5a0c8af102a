import type { Page } from '@jabita/core/api/paging';
import type { QueueCounts, QueueQuery } from '@jabita/core/api/staff-orders';
import { sumOf } from '@jabita/core/money';
import { OPEN_STATUSES, type OpenStatus } from '@jabita/core/order-status';
import type { ProvinceId } from '@jabita/core/provinces';
import { pageFrom } from '../http/paging';
import { isEmail } from '../messages/send-message';
import type { Parts } from '../parts';
import type { OrderRow, QueueSearch } from '../store/orders';
import { CLOSED_RANKS, rankDueAt } from './queue-rank';
import { searchWordsOf } from './search-text';

/** The most urgent first. */
export async function readQueue(
  { store, clock }: Parts,
  query: QueueQuery,
): Promise<Page<OrderRow>> {
  const [rank, number = ''] = query.cursor?.split('_') ?? [];
  const typed = query.q ?? '';
  // Half of all addresses end alike, which makes one slow to find as text.
  const sender = isEmail(typed) ? await store.profiles.bySubject(typed.toLowerCase()) : undefined;
  const rows = await store.orders.queue({
    ...filterFor(query.status, clock.now()),
    provinceId: query.province || undefined,
    profileId: sender?.id,
    words: searchWordsOf(typed),
    after: rank ? { queueRank: Number(rank), number } : undefined,
    limit: query.limit + 1,
  });
  return pageFrom(rows, query.limit, (order) => `${order.queueRank}_${order.number}`);
}

export async function countQueue(
  { store, clock }: Parts,
  provinceId?: ProvinceId,
): Promise<QueueCounts> {
  const [open, overdue] = await Promise.all([
    store.orders.countByStatus({ provinceId, ...filterFor('open', clock.now()) }),
    store.orders.countByStatus({ provinceId, ...filterFor('overdue', clock.now()) }),
  ]);
  const byStatus = OPEN_STATUSES.map((status) => [
    status,
    open.find((row) => row.status === status)?.count ?? 0,
  ]);
  return {
    ...(Object.fromEntries(byStatus) as Record<OpenStatus, number>),
    open: sumOf(open, (row) => row.count),
    overdue: sumOf(overdue, (row) => row.count),
  };
}

function filterFor(
  filter: QueueQuery['status'],
  now: Date,
): Pick<QueueSearch, 'status' | 'rankBelow'> {
  if (filter === 'open') return { rankBelow: CLOSED_RANKS };
  if (filter === 'overdue') return { rankBelow: rankDueAt(now) };
  return { status: filter || undefined };
}
