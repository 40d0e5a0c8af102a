import { LIVE_UNAUTHORIZED } from '@jabita/core/live';
import { DAY, SECOND } from '@jabita/core/time';
import { AppState } from 'react-native';
import { keepSocketOpen } from '../../services/live-socket';
import { api } from '../api';
import { selectIsLive, selectIsOnline, socketChanged } from '../connection';
import { selectOrders } from '../orders';
import { selectProfile } from '../profile';
import type { State, Store } from '../store';
import { paced } from './paced';
import { watch } from './watch';

const POLL_EVERY_MS = 10 * SECOND;
// Staff hear of every order, and a colleague can move fifty at once.
const LOOK_AT_MOST_EVERY_MS = SECOND;

interface Line {
  apiUrl: string;
  token: string;
  signal: AbortSignal;
  onUnauthorized(): void;
}

/** A closed order's photo or refund can follow it by some hours. */
function expectsNews(state: State): boolean {
  return (
    selectProfile(state)?.role === 'staff' ||
    selectOrders(state).some(({ closedAt }) => !closedAt || Date.now() - Date.parse(closedAt) < DAY)
  );
}

function needsPolling(state: State): boolean {
  const isInView = AppState.currentState !== 'background';
  return isInView && selectIsOnline(state) && !selectIsLive(state) && expectsNews(state);
}

/** A live message carries no data worth keeping: it says that it is time to look again. */
export function followOrders(store: Store, { onUnauthorized, ...line }: Line): void {
  const lookAgain = paced(
    () => store.dispatch(api.util.invalidateTags(['Orders'])),
    LOOK_AT_MOST_EVERY_MS,
  );

  const socket = keepSocketOpen({
    ...line,
    onMessage() {
      store.dispatch(socketChanged(true));
      lookAgain();
    },
    onClose(code) {
      store.dispatch(socketChanged(false));
      if (code === LIVE_UNAUTHORIZED) onUnauthorized();
    },
  });

  // RTK Query's flag, because it returns at a measured pace when the connection flickers.
  watch(
    store,
    (state) => state.api.config.online,
    (isOnline) => isOnline && socket.replace(),
  );
  const returns = AppState.addEventListener('change', (to) => to === 'active' && socket.replace());
  const polls = setInterval(() => needsPolling(store.getState()) && lookAgain(), POLL_EVERY_MS);
  line.signal.addEventListener('abort', () => {
    returns.remove();
    clearInterval(polls);
  });
}
