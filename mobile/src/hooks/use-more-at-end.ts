import { useEffect, useState } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/**
 * Gives a list's `onEndReached`. The list calls that only once, and a page asked for during a
 * refetch is never fetched, so the wish is kept until the query is free.
 */
export function useMoreAtEnd(query: PagedQuery, rowCount: number): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const isDue = endReachedAt === rowCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [fetchNextPage, isDue]);

  return () => setEndReachedAt(rowCount);
}
