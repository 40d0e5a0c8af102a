import { SECOND } from '@jabita/core/time';
import { isRefusal, type Http } from '../../services/http';
import { selectIsOnline } from '../connection';
import type { Store } from '../store';
import { toastShown } from '../toast';
import { queuedEdits, type QueuedEdit } from './queued-edits';
import { watch } from './watch';

const RETRY_MS = 3 * SECOND;

/** Sends queued edits one at a time, whenever there are some and the API answers. */
export function keepSendingEdits(store: Store, http: Http, signal: AbortSignal): void {
  const failed = new Set<object>();
  let isSending = false;

  const queue = (): QueuedEdit[] => queuedEdits(store.getState().edits);

  function next(): QueuedEdit | undefined {
    if (signal.aborted || !selectIsOnline(store.getState())) return undefined;
    return queue().find(({ edit }) => !failed.has(edit));
  }

  async function send(queued: QueuedEdit): Promise<void> {
    const { data: updateCache, error } = await queued.send(http);
    if (error && !isRefusal(error)) return void failed.add(queued.edit);

    // A read that began before the edit arrived would bring the old value back.
    await store.dispatch(queued.runningRead);
    if (error) store.dispatch(toastShown({ failure: error }));
    else store.dispatch(updateCache);
    if (queue().some(({ edit }) => edit === queued.edit)) store.dispatch(queued.settled);
  }

  async function sendAll(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let queued = next(); queued; queued = next()) await send(queued);
    isSending = false;
  }

  function retryAll(): void {
    failed.clear();
    void sendAll();
  }

  const retries = setInterval(retryAll, RETRY_MS);
  signal.addEventListener('abort', () => clearInterval(retries));
  watch(
    store,
    (state) => state.edits,
    () => void sendAll(),
  );
  // What failed waits for the timer: a failure and the probe after it also count as coming back.
  watch(store, selectIsOnline, () => void sendAll());
  retryAll();
}
