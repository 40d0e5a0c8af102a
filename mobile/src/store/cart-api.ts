import type { CartLine, Favorite } from '@jabita/core/api/cart';
import { api } from './api';

/** What the server has. Screens read it with the queued edits laid over it: see `cart.ts`. */
export const cartApi = api.injectEndpoints({
  endpoints: (build) => ({
    cart: build.query<CartLine[], void>({
      query: () => ({ url: '/cart' }),
      providesTags: ['Cart'],
    }),
    favorites: build.query<Favorite[], void>({ query: () => ({ url: '/favorites' }) }),
  }),
});

export const { useCartQuery, useFavoritesQuery } = cartApi;
