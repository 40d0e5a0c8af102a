import type { ShoppingTables } from '@jabita/backend/store/shopping';
import type { Database, Immediate } from './database';

export function shoppingTables(db: Database): Immediate<ShoppingTables> {
  const { cart, favorites, recipients, supportRequests } = db;
  return {
    cart: {
      of: (profileId) => cart.where({ profileId }),
      take(profileId) {
        const lines = cart.where({ profileId });
        cart.deleteWhere({ profileId });
        return lines;
      },
      put(row, maxLines) {
        const id = row.profileId + row.productId;
        const otherLines = cart
          .where({ profileId: row.profileId })
          .filter((line) => line.id !== id);
        if (!db.products.get(row.productId) || otherLines.length >= maxLines) return false;
        cart.insert({ id, ...row, ...cart.get(id), qty: row.qty });
        return true;
      },
      remove: (profileId, productId) => cart.deleteWhere({ profileId, productId }),
    },
    favorites: {
      of: (profileId) => favorites.where({ profileId }).reverse(),
      add: (row) => favorites.insert({ ...row, id: row.profileId + row.productId }),
      remove: (profileId, productId) => favorites.deleteWhere({ profileId, productId }),
    },
    recipients: {
      ...recipients.byId,
      of: (profileId) => recipients.where({ profileId, deletedAt: null }),
    },
    supportRequests: {
      ...supportRequests.byId,
      deleteAbout: (numbers) =>
        supportRequests.deleteWhere((row) => numbers.includes(row.orderNumber ?? '')),
      deleteFrom: (email) => supportRequests.deleteWhere({ email }),
    },
  };
}
