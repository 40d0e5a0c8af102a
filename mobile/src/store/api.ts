import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Http, Request } from '../services/http';
import type { Failure, Outcome } from '../types/failure';

export interface StoreServices {
  http: Http;
}

const baseQuery: BaseQueryFn<Request, unknown, Failure> = (request, { extra }) =>
  (extra as StoreServices).http(request);

/** Each subject adds its own endpoints, in `*-api.ts`. */
export const api = createApi({
  baseQuery,
  // `Orders` is everything that a change to an order can outdate, points and refunds included.
  tagTypes: ['Catalog', 'Cart', 'Recipients', 'Orders'],
  // What was read stays until something newer replaces it, and each look asks for something newer.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // Otherwise a slow download of the catalog or a photo would hold up every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The options of a read that asks the server once, for no screen. */
export const AFRESH = { forceRefetch: true, subscribe: false };

/** A `queryFn`, for an endpoint that is more than one plain request. */
export function withHttp<Arg, Data>(
  run: (http: Http, arg: Arg) => Promise<Outcome<Data>>,
): (arg: Arg, api: { extra: unknown }) => Promise<Outcome<Data>> {
  return (arg, { extra }) => run((extra as StoreServices).http, arg);
}

/** RTK Query also reports what an endpoint's own code throws. */
export function asFailure(error: Failure | SerializedError): Failure {
  return 'message' in error ? { code: 'internal' } : (error as Failure);
}
