import type { ReorderReport } from '@jabita/core/api/orders';
import { reorderLine } from '@jabita/core/cart';
import { LIMITS } from '@jabita/core/limits';
import { withProducts } from '../catalog/with-products';
import { ApiError, ownedBy } from '../http/api-error';
import type { Parts } from '../parts';
import { lockProfile } from '../store/locks';

/** Adds a past order to the cart, as far as its province's stock allows today. */
export function reorder(
  { store, settings }: Parts,
  profileId: string,
  orderId: string,
): Promise<ReorderReport> {
  return store.transaction(async (tx) => {
    await lockProfile(tx, profileId);
    const order = ownedBy(profileId, await tx.orders.get(orderId));
    const inCart = new Map((await tx.cart.of(profileId)).map((row) => [row.productId, row.qty]));

    const lines = (await withProducts(tx, settings, order.items)).map((item) => ({
      ...reorderLine(order.provinceId, item, inCart.get(item.productId) ?? 0),
      nameEs: item.nameEs,
      nameEn: item.nameEn,
    }));

    for (const { productId, qty } of lines.filter((line) => line.outcome !== 'unavailable')) {
      const fits = await tx.cart.put(
        { profileId, productId, qty, addedAt: tx.now() },
        LIMITS.cartLines,
      );
      if (!fits) throw new ApiError('cart_full', { limit: LIMITS.cartLines });
    }
    return { lines };
  });
}
