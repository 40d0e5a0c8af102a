import type { Page } from '@jabita/core/api/paging';
import type { SerializedError } from '@reduxjs/toolkit';
import type { Failure } from './failure';

/** What any of RTK Query's hooks gives. */
export interface Query<Data = unknown> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** As many pages of a list as have been read. */
export interface Pages<Item> {
  pages: Page<Item>[];
}

export interface PagedQuery<Item = unknown> extends Query<Pages<Item>> {
  hasNextPage: boolean;
  fetchNextPage(): PromiseLike<Pick<Query, 'error'>>;
}
