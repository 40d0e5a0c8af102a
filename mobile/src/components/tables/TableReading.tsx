import type { ReactNode } from 'react';
import { asFailure } from '../../store/api';
import type { Query } from '../../types/query';
import { Skeleton } from '../states/Skeleton';
import { Unpadded } from '../ui/Unpadded';
import { TableFailure } from './TableFailure';

/** For the query: an upload that a weak connection keeps cutting would be sent without end. */
export const RETRIED_BY_HAND = { refetchOnReconnect: false };

/** Stands under a chosen file, on a padded page, while it is read or when it cannot be. */
export function TableReading({ query }: { query: Query }): ReactNode {
  if (query.isFetching && !query.currentData) {
    return (
      <Unpadded>
        <Skeleton />
      </Unpadded>
    );
  }
  return query.error && <TableFailure failure={asFailure(query.error)} onRetry={query.refetch} />;
}
