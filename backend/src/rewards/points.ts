import { randomUUID } from 'node:crypto';
import type { PointsReason } from '@jabita/core/points';
import type { OrderRow } from '../store/orders';
import type { PointsEntryRow } from '../store/rewards';
import type { Transaction } from '../store/store';

export function recordPoints(
  tx: Transaction,
  entry: Omit<PointsEntryRow, 'id' | 'at'>,
): Promise<void> {
  return tx.points.record({ ...entry, id: randomUUID(), at: tx.now() });
}

/** The sender's profile must be locked. */
export async function recordOrderPoints(
  tx: Transaction,
  { id: orderId, profileId }: OrderRow,
  reason: PointsReason,
  delta: number,
): Promise<void> {
  if (!profileId || delta === 0) return;
  await recordPoints(tx, { profileId, orderId, reason, delta, friendId: null });
}
