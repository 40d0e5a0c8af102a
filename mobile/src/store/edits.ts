import type { ProfileChanges } from '@jabita/core/api/accounts';
import type { CartLine } from '@jabita/core/api/cart';
import type { Product } from '@jabita/core/api/catalog';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An absolute quantity, so sending it twice is harmless. 0 removes the line. */
export interface CartEdit extends CartLine {
  /** Made before signing in: it gives way to a larger quantity in the saved cart. */
  isFromVisitor?: boolean;
}

export interface FavoriteEdit {
  product: Product;
  isFavorite: boolean;
}

/** What the person changed and the server has not confirmed: the last value of each thing. */
export interface Edits {
  cart: Record<string, CartEdit>;
  favorites: Record<string, FavoriteEdit>;
  profile: ProfileChanges | null;
}

const initialState: Edits = { cart: {}, favorites: {}, profile: null };

export const edits = createSlice({
  name: 'edits',
  initialState,
  reducers: {
    qtySet(state, { payload }: PayloadAction<CartEdit>) {
      state.cart[payload.product.id] = payload;
    },
    favoriteSet(state, { payload }: PayloadAction<FavoriteEdit>) {
      state.favorites[payload.product.id] = payload;
    },
    profileChanged(state, { payload }: PayloadAction<ProfileChanges>) {
      state.profile = { ...state.profile, ...payload };
    },
    qtySettled(state, { payload: productId }: PayloadAction<string>) {
      delete state.cart[productId];
    },
    favoriteSettled(state, { payload: productId }: PayloadAction<string>) {
      delete state.favorites[productId];
    },
    profileSettled(state) {
      state.profile = null;
    },
  },
  selectors: {
    /** Paying waits for this: the server must price the cart and the currency that are shown. */
    selectIsCartSaved: (state) => Object.keys(state.cart).length === 0 && !state.profile?.currency,
  },
});

export const { qtySet, favoriteSet, profileChanged, qtySettled, favoriteSettled, profileSettled } =
  edits.actions;
export const { selectIsCartSaved } = edits.selectors;
