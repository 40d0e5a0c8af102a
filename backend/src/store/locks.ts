import { ApiError, found } from '../http/api-error';
import type { ProfileRow } from './accounts';
import type { OrderRow } from './orders';
import type { Transaction } from './store';

// Locks are always taken in one order, so that no two transactions wait for each other: profiles
// by id, then orders. An order's lock also covers its payments and refunds.

/** For the signed-in profile, whose account may have been deleted since the request began. */
export async function lockProfile(tx: Transaction, profileId: string): Promise<ProfileRow> {
  const profile = await tx.profiles.lock(profileId);
  if (!profile) throw new ApiError('unauthorized');
  return profile;
}

/** Locks an order, after every profile whose points it can change. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  await tx.profiles.lockAround(orderId);
  return found(await tx.orders.lock(orderId));
}
