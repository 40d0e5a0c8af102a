import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { wholeNumber } from './fields';

export const pageQuery = z.object({
  cursor: z.optional(z.string().check(z.regex(/^(\d{1,15}(_\w{1,16})?)?$/))),
  limit: z._default(z.pipe(z.coerce.number(), wholeNumber(1, LIMITS.pageSize)), 20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(
  item: z.ZodMiniType<Item, Item>,
): z.ZodMiniType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.nullable(z.string()) });
}
