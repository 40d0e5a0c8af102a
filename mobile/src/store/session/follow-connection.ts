import { SECOND } from '@jabita/core/time';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import type { Http } from '../../services/http';
import { onNetworkHint } from '../../services/network-hints';
import { selectIsLive, selectIsOnline } from '../connection';
import type { Store } from '../store';
import { watch } from './watch';

const PROBE_EVERY_MS = 3 * SECOND;

/** Notices when the API goes and comes back, and when the app does, and refetches on each return. */
export function followConnection(
  store: Store,
  http: Http,
  apiUrl: string,
  signal: AbortSignal,
): void {
  const probe = (): void => void http({ url: '/health' });
  const probes = setInterval(() => selectIsOnline(store.getState()) || probe(), PROBE_EVERY_MS);
  watch(store, selectIsLive, (isLive) => isLive || probe());

  const stop = setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      watch(store, selectIsOnline, (isOnline) => dispatch(isOnline ? onOnline() : onOffline()));
      const stopHints = onNetworkHint(apiUrl, probe);
      const visibility = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      return () => {
        clearInterval(probes);
        stopHints();
        visibility.remove();
      };
    },
  );
  signal.addEventListener('abort', stop);
}
