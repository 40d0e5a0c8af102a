import { newProduct, type NewProduct, type StockLevel } from '@jabita/core/api/staff-catalog';
import type { Issue } from '@jabita/core/field-errors';
import { parseAmountIn } from '@jabita/core/typed-amount';
import type { Schema } from '../../../hooks/use-schema-form';
import { byProvince, type TypedLevel, type TypedProduct } from './typed-product';

type Price = ReturnType<typeof parseAmountIn>;

// A comma before a digit is a decimal mark, as in "1,5 L".
const BETWEEN_KEYWORDS = /,(?!\d)|[;|\n]/;

function levelOf({ inStock, maxPerOrder }: TypedLevel): Partial<StockLevel> {
  // Not Number() alone, which reads "1.000" as 1.
  const limit = /^\d*$/.test(maxPerOrder.trim()) ? Number(maxPerOrder) : NaN;
  return inStock ? { inStock, maxPerOrder: limit } : { inStock };
}

/** Names what is wrong with the typed text, and gives the limits in euros or dollars. */
function restate(issue: Issue, price?: Price): Issue {
  if (!price) return issue;
  if ('problem' in price) return { ...issue, message: price.problem };
  return { ...issue, minimum: Number(issue.minimum) / 100, maximum: Number(issue.maximum) / 100 };
}

/** Reads what was typed, and leaves each rule to the API's own schema. */
export const productSchema: Schema<NewProduct> = {
  safeParse(typed: TypedProduct) {
    const prices: Record<string, Price> = {
      priceEurCents: parseAmountIn('EUR', typed.priceEurCents),
      priceUsdCents: parseAmountIn('USD', typed.priceUsdCents),
    };
    const cents = Object.entries(prices).map(
      ([field, price]) => [field, 'cents' in price ? price.cents : null] as const,
    );
    const parsed = newProduct.safeParse({
      ...typed,
      ...Object.fromEntries(cents),
      keywords: typed.keywords.split(BETWEEN_KEYWORDS).filter((word) => word.trim()),
      stock: byProvince((id) => levelOf(typed.stock[id])),
    });
    if (parsed.success) return parsed;

    const issues = parsed.error.issues.map((issue) => {
      const field = String(issue.path[0]);
      return field === 'keywords' ? { ...issue, path: [field] } : restate(issue, prices[field]);
    });
    return { success: false, error: { issues } };
  },
};
