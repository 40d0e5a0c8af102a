import { LIMITS } from '@jabita/core/limits';
import { ApiError } from '../http/api-error';
import type { Parts } from '../parts';
import { lockProfile } from '../store/locks';
import type { CartItemRow } from '../store/shopping';

const FAR_FROM_FULL = LIMITS.cartLines / 2;

/** Takes any quantity whatever the stock: only checkout refuses a line. */
export async function setLine(
  { store, clock }: Parts,
  line: Omit<CartItemRow, 'addedAt'>,
): Promise<void> {
  const row = { ...line, addedAt: clock.now() };
  // One statement will do until the cart nears its limit. There, the lock keeps the count exact.
  if (await store.cart.put(row, FAR_FROM_FULL)) return;

  await store.transaction(async (tx) => {
    await lockProfile(tx, line.profileId);
    if (await tx.cart.put(row, LIMITS.cartLines)) return;
    const [product] = await tx.products.getMany([line.productId]);
    throw product
      ? new ApiError('cart_full', { limit: LIMITS.cartLines })
      : new ApiError('not_found');
  });
}
