import type { Page } from '@jabita/core/api/paging';
import type { Pages } from '../types/query';

/** The `infiniteQueryOptions` of any list that the API gives in pages. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function itemsOf<Item>(list: Pages<Item> | undefined): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}
