import { useEffect, useState } from 'react';
import type { PagedQuery } from '../types/query';

/**
 * Gives a list's `onEndReached`. The list calls that only once, and a page asked for during a
 * refetch is never fetched, so the wish is kept until the query is free.
 */
export function useMoreAtEnd(query: PagedQuery, rowCount: number): () => void {
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const isDue = endReachedAt === rowCount && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [fetchNextPage, isDue]);

  return () => setEndReachedAt(rowCount);
}
