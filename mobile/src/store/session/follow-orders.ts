import { LIVE_UNAUTHORIZED } from '@jabita/core/live';
import { keepSocketOpen } from '../../services/live-socket';
import { api } from '../api';
import { socketChanged } from '../connection';
import type { Store } from '../store';

interface Line {
  apiUrl: string;
  token: string;
  signal: AbortSignal;
  onUnauthorized(): void;
}

/** A live message carries no data worth keeping: it says that it is time to look again. */
export function followOrders({ dispatch }: Store, { onUnauthorized, ...line }: Line): void {
  keepSocketOpen({
    ...line,
    onMessage() {
      dispatch(socketChanged(true));
      dispatch(api.util.invalidateTags(['Orders']));
    },
    onClose(code) {
      dispatch(socketChanged(false));
      if (code === LIVE_UNAUTHORIZED) onUnauthorized();
    },
  });
}
