import type { Middleware } from '@reduxjs/toolkit';
import { api } from '../api';
import type { State } from '../store';
import { ownerOfEndpoint } from './format';

/**
 * RTK Query drops an outdated answer that no screen is showing. One that is saved for reading
 * offline has to stay until a newer one replaces it.
 */
export const keepOutdated: Middleware<object, State> = (store) => (next) => (action) => {
  if (!api.internalActions.removeQueryResult.match(action)) return next(action);
  const query = store.getState().api.queries[action.payload.queryCacheKey];
  return ownerOfEndpoint(query?.endpointName) ? action : next(action);
};
