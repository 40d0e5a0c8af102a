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
