import { nanoid } from '@reduxjs/toolkit';
import type { Credentials } from '../../services/credentials';
import { createHttp } from '../../services/http';
import { accountApi } from '../account-api';
import { cartApi } from '../cart-api';
import { apiAnswered } from '../connection';
import { recipientsApi } from '../recipients-api';
import { SavedState } from '../saving/saved-state';
import { createStore, type Store } from '../store';
import { followConnection } from './follow-connection';
import { followOrders } from './follow-orders';
import { keepSendingEdits } from './send-edits';

/**
 * One person's use of the app, or the visitor's. Each has its own store, client and saved state,
 * so nothing of one can be shown to the next or sent with their token.
 */
export interface Account {
  /** Differs for every opening, so that React keeps nothing from the last. */
  key: string;
  isSignedIn: boolean;
  store: Store;
  /** Resolves once the state as it is now is on the phone. */
  saved(): Promise<unknown>;
  /** Stops every request, socket and write for good. */
  close(): void;
}

export async function openAccount(
  apiUrl: string,
  credentials: Credentials | null,
  onUnauthorized: () => void,
): Promise<Account> {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const savedState = new SavedState(credentials?.profileId ?? 'visitor');

  const http = createHttp({
    apiUrl,
    token: credentials?.token,
    signal,
    onUnauthorized,
    onReachability: (isReachable) => store.dispatch(apiAnswered(isReachable)),
  });
  const store = createStore(await savedState.load(), { http });
  signal.addEventListener(
    'abort',
    store.subscribe(() => savedState.save(store.getState())),
  );
  followConnection(store, http, signal);

  if (credentials) {
    // Nearly every screen shows something of these, so they stay subscribed.
    void store.dispatch(accountApi.endpoints.profile.initiate());
    void store.dispatch(cartApi.endpoints.cart.initiate());
    void store.dispatch(cartApi.endpoints.favorites.initiate());
    void store.dispatch(recipientsApi.endpoints.recipients.initiate());
    keepSendingEdits(store, http, signal);
    followOrders(store, { apiUrl, token: credentials.token, signal, onUnauthorized });
  }

  return {
    key: nanoid(),
    isSignedIn: credentials !== null,
    store,
    saved: () => savedState.written(),
    close: () => lifetime.abort(),
  };
}
