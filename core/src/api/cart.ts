import * as z from 'zod/mini';
import { product } from './catalog';
import { id, lineQty } from './fields';

export const cartLine = z.object({ product, qty: z.int() });
export type CartLine = z.output<typeof cartLine>;

export const cartEdit = z.object({ qty: lineQty });

export const savedCartLine = z.object({ productId: id, qty: z.int() });

export const favorite = z.object({ product });
export type Favorite = z.output<typeof favorite>;
