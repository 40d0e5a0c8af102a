import type { ErrorBody, ErrorCode } from '@jabita/core/errors';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

/** The API's refusal, or the lack of any answer. */
export interface Failure {
  code: FailureCode;
  status?: number;
  details?: ErrorBody['details'];
}

export type Outcome<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: Failure };
