import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ShoppingTables } from '../../store/shopping';
import { cartItems, favorites, recipients, supportRequests } from '../schema/shopping';
import { listerBy, rowsOf } from './rows';
import { arg, isAnyOf, nextSeq, prepared, run, wrote, type Db } from './statements';

export function shoppingTables(db: Db): ShoppingTables {
  const favoritesOf = listerBy(db, favorites, favorites.profileId);
  return {
    cart: cartTable(db),
    favorites: {
      of: async (profileId) => (await favoritesOf(profileId)).reverse(),
      add: (row) => run(db.insert(favorites).values(row).onConflictDoNothing()),
      remove: (profileId, productId) =>
        run(
          db
            .delete(favorites)
            .where(and(eq(favorites.profileId, profileId), eq(favorites.productId, productId))),
        ),
    },
    recipients: {
      ...rowsOf(db, recipients),
      of: (profileId) =>
        db
          .select()
          .from(recipients)
          .where(and(eq(recipients.profileId, profileId), isNull(recipients.deletedAt)))
          .orderBy(recipients.seq),
    },
    supportRequests: {
      ...rowsOf(db, supportRequests),
      deleteAbout: (numbers) =>
        run(db.delete(supportRequests).where(isAnyOf(supportRequests.orderNumber, numbers))),
      deleteFrom: (email) =>
        run(db.delete(supportRequests).where(eq(supportRequests.email, email))),
    },
  };
}

function cartTable(db: Db): ShoppingTables['cart'] {
  const inCart = eq(cartItems.profileId, arg('profileId'));
  const take = prepared(() => db.delete(cartItems).where(inCart).returning());
  const remove = prepared(() =>
    db.delete(cartItems).where(and(inCart, eq(cartItems.productId, arg('productId')))),
  );
  const put = prepared(() =>
    db
      .insert(cartItems)
      .select(
        sql`select profiles.id, products.id, ${arg('qty')}, ${arg('addedAt')}, ${nextSeq(cartItems)}
          from profiles, products
          where profiles.id = ${arg('profileId')} and products.id = ${arg('productId')}
            and ${arg('maxLines')} > (
              select count(*) from cart_items
              where profile_id = profiles.id and product_id <> products.id
            )
          for key share of profiles`,
      )
      .onConflictDoUpdate({
        target: [cartItems.profileId, cartItems.productId],
        set: { qty: sql`excluded.qty` },
      }),
  );

  return {
    of: listerBy(db, cartItems, cartItems.profileId),
    take: async (profileId) => (await take({ profileId })).sort((a, b) => a.seq - b.seq),
    put: (row, maxLines) => wrote(put({ ...row, maxLines })),
    remove: (profileId, productId) => run(remove({ profileId, productId })),
  };
}
