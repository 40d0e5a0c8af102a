import type { Profile, ProfileChanges } from '@jabita/core/api/accounts';
import type { CartLine } from '@jabita/core/api/cart';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { Http } from '../../services/http';
import type { Outcome } from '../../types/failure';
import { accountApi } from '../account-api';
import { qtyAfter, withCartEdit, withFavoriteEdit } from '../apply-edits';
import { cartApi } from '../cart-api';
import {
  favoriteSettled,
  profileSettled,
  qtySettled,
  type CartEdit,
  type Edits,
  type FavoriteEdit,
} from '../edits';
import type { Thunk } from '../store';

/** One queued edit of any kind, and how it gets to the server. */
export interface QueuedEdit {
  /** Replaced, never changed, when the person edits the same thing again. */
  edit: object;
  /** Gives the way to write the edit into the cached copy of what the server has. */
  send(http: Http): Promise<Outcome<Thunk<unknown>>>;
  /** The read of that copy that is under way, if any. */
  runningRead: Thunk<PromiseLike<unknown> | undefined>;
  settled: UnknownAction;
}

export function queuedEdits({ profile, cart, favorites }: Edits): QueuedEdit[] {
  return [
    ...(profile ? [ofProfile(profile)] : []),
    ...Object.values(cart).map(ofCart),
    ...Object.values(favorites).map(ofFavorite),
  ];
}

function ofProfile(edit: ProfileChanges): QueuedEdit {
  return {
    edit,
    async send(http) {
      const { data, error } = await http<Profile>({ method: 'PATCH', url: '/me', data: edit });
      return error
        ? { error }
        : { data: accountApi.util.updateQueryData('profile', undefined, () => data) };
    },
    runningRead: accountApi.util.getRunningQueryThunk('profile', undefined),
    settled: profileSettled(),
  };
}

function ofCart(edit: CartEdit): QueuedEdit {
  const { product } = edit;
  const url = `/cart/${product.id}`;
  return {
    edit,
    async send(http) {
      const saved = edit.isFromVisitor ? await http<CartLine[]>({ url: '/cart' }) : undefined;
      if (saved?.error) return saved;

      const qty = qtyAfter(saved?.data ?? [], edit);
      const { error } = await http(
        qty > 0 ? { method: 'PUT', url, data: { qty } } : { method: 'DELETE', url },
      );
      if (error) return { error };
      return {
        data: cartApi.util.updateQueryData('cart', undefined, (lines) =>
          withCartEdit(lines, { product, qty }),
        ),
      };
    },
    runningRead: cartApi.util.getRunningQueryThunk('cart', undefined),
    settled: qtySettled(product.id),
  };
}

function ofFavorite(edit: FavoriteEdit): QueuedEdit {
  const url = `/favorites/${edit.product.id}`;
  return {
    edit,
    async send(http) {
      const { error } = await http({ method: edit.isFavorite ? 'PUT' : 'DELETE', url });
      if (error) return { error };
      return {
        data: cartApi.util.updateQueryData('favorites', undefined, (saved) =>
          withFavoriteEdit(saved, edit),
        ),
      };
    },
    runningRead: cartApi.util.getRunningQueryThunk('favorites', undefined),
    settled: favoriteSettled(edit.product.id),
  };
}
