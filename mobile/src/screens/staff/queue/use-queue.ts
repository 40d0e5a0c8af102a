import type { Order } from '@jabita/core/api/orders';
import type { QueueFilter } from '@jabita/core/api/staff-orders';
import type { ProvinceId } from '@jabita/core/provinces';
import { MINUTE } from '@jabita/core/time';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { useDebounced } from '../../../hooks/use-debounced';
import { chose } from '../../../store/choices';
import { itemsOf } from '../../../store/pages';
import {
  useOrderSearchInfiniteQuery,
  useQueueInfiniteQuery,
} from '../../../store/staff-orders-api';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import type { PagedQuery } from '../../../types/query';

export type Filter = QueueFilter | 'all';

// No live message says that an order has become overdue.
export const AS_TIME_PASSES = { pollingInterval: MINUTE, skipPollingIfUnfocused: true };

export interface Queue {
  filter: Filter;
  setFilter(filter: Filter): void;
  province: ProvinceId | undefined;
  setProvince(province: ProvinceId | undefined): void;
  typed: string;
  setTyped(typed: string): void;
  isSearching: boolean;
  /** Changes whenever another list is asked for. */
  viewKey: string;
  /** Undefined until there is something to show. */
  orders: Order[] | undefined;
  query: PagedQuery<Order>;
}

/** A search looks past both filters: whoever calls about an order does not know its status. */
export function useQueue(): Queue {
  const dispatch = useAppDispatch();
  const province = useAppSelector((state) => state.choices.provinceId) ?? undefined;
  const [filter, setFilter] = useState<Filter>('open');
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim());
  const q = typed.trim() && settled;

  const listing = useQueueInfiniteQuery(
    { status: filter === 'all' ? undefined : filter, province },
    filter === 'overdue' ? AS_TIME_PASSES : undefined,
  );
  const found = useOrderSearchInfiniteQuery(q ? { q } : skipToken);
  const query = q ? found : listing;

  // While a search is on its way, the list before it stays.
  const [lastShown, setLastShown] = useState(query.currentData);
  if (query.currentData && query.currentData !== lastShown) setLastShown(query.currentData);
  const shown = query.currentData ?? (q && !query.isError ? lastShown : undefined);
  const orders = useMemo(() => shown && itemsOf(shown), [shown]);

  return {
    filter,
    setFilter(chosen) {
      setFilter(chosen);
      setTyped('');
    },
    province,
    setProvince: (chosen) => dispatch(chose({ provinceId: chosen ?? null })),
    typed,
    setTyped,
    isSearching: q !== '',
    viewKey: [filter, province, q].join(),
    orders,
    query,
  };
}
