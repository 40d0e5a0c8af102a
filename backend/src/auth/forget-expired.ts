import { before } from '@jabita/core/time';
import type { Parts } from '../parts';
import { IDLE_LIFE_MS } from './sessions';
import { COUNTS_KEPT_MS } from './sign-in-codes';

export async function forgetExpiredSignIns({ store, clock }: Parts): Promise<void> {
  const now = clock.now();
  await store.grants.deleteExpired(now);
  await store.signIns.deleteUntouchedSince(before(now, COUNTS_KEPT_MS));
  await store.sessions.deleteUnusedSince(before(now, IDLE_LIFE_MS.sender));
}
