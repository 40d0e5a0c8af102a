import { SECOND } from '@jabita/core/time';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import type { Http } from '../../services/http';
import { onNetworkHint } from '../../services/network-hints';
import { selectIsLive, selectIsOnline } from '../connection';
import type { Store } from '../store';
import { paced } from './paced';
import { watch } from './watch';

const PROBE_EVERY_MS = 3 * SECOND;

/** Notices when the API goes and comes back, and when the app does, and refetches on each return. */
export function followConnection(store: Store, http: Http, signal: AbortSignal): void {
  const probe = (): void => void http({ url: '/health' });
  const probes = setInterval(() => selectIsOnline(store.getState()) || probe(), PROBE_EVERY_MS);
  watch(store, selectIsLive, (isLive) => isLive || probe());

  const stop = setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      // One route that fails while the others answer would otherwise refetch without pause.
      const refetch = paced(() => dispatch(onOnline()), PROBE_EVERY_MS);
      watch(store, selectIsOnline, (isOnline) => (isOnline ? refetch() : dispatch(onOffline())));
      const stopHints = onNetworkHint(probe);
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
