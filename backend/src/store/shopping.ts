import type { Address } from '@jabita/core/api/recipients';
import type { Rows } from './rows';

export interface CartItemRow {
  profileId: string;
  productId: string;
  qty: number;
  addedAt: Date;
}

export interface FavoriteRow {
  profileId: string;
  productId: string;
  createdAt: Date;
}

export interface RecipientRow extends Address {
  id: string;
  profileId: string;
  isDefault: boolean;
  deletedAt: Date | null;
}

/** Kept only until it has been mailed. */
export interface SupportRequestRow {
  id: string;
  email: string;
  message: string;
  orderNumber: string | null;
}

export interface ShoppingTables {
  cart: {
    /** Oldest line first. */
    of(profileId: string): Promise<CartItemRow[]>;
    /** Empties the cart, and gives exactly the lines that it removed, oldest first. */
    take(profileId: string): Promise<CartItemRow[]>;
    /** False, with nothing written, for an unknown product or a line past `maxLines`. */
    put(row: CartItemRow, maxLines: number): Promise<boolean>;
    remove(profileId: string, productId: string): Promise<void>;
  };
  favorites: {
    /** Newest first. */
    of(profileId: string): Promise<FavoriteRow[]>;
    add(row: FavoriteRow): Promise<void>;
    remove(profileId: string, productId: string): Promise<void>;
  };
  recipients: Omit<Rows<RecipientRow>, 'delete'> & {
    /** Those not deleted, oldest first. */
    of(profileId: string): Promise<RecipientRow[]>;
  };
  supportRequests: Omit<Rows<SupportRequestRow>, 'update'> & {
    deleteFrom(email: string): Promise<void>;
    deleteAbout(orderNumbers: string[]): Promise<void>;
  };
}
