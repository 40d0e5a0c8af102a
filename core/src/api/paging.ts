import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { wholeNumber } from './fields';

const USUAL_PAGE_SIZE = 20;

export const pageQuery = z.object({
  cursor: z.optional(z.string().check(z.regex(/^(\d{1,15}(_\w{1,16})?)?$/))),
  limit: z.pipe(
    z.pipe(
      z.optional(z.string()),
      z.transform((given) => (given ? Number(given) : USUAL_PAGE_SIZE)),
    ),
    wholeNumber(1, LIMITS.pageSize),
  ),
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
