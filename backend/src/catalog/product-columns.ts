import type { ProductChanges } from '@jabita/core/api/staff-catalog';
import { PROVINCE_IDS, type ProvinceId } from '@jabita/core/provinces';
import type { ProductRow } from '../store/catalog';
import {
  amountIn,
  list,
  plainText,
  readWholeNumber,
  yesOrNo,
  type CellFormat,
} from '../tables/cell-formats';
import type { Fault } from '../tables/problems';

type Field = Exclude<keyof ProductChanges, 'stock'>;

export interface ProductColumn {
  name: string;
  /** Where the product's schema reports this column's errors. */
  path: string;
  write(product: ProductRow): string;
  readInto(changes: ProductChanges, cell: string): Fault | undefined;
  restate?(fault: Fault): Fault;
}

export function pictureName(imageId: string): string {
  return `${imageId}.webp`;
}

function fieldColumn<Name extends Field>(
  name: string,
  field: Name,
  format: CellFormat<ProductRow[Name]>,
): ProductColumn {
  return {
    name,
    path: field,
    restate: format.restate,
    write: (product) => format.write(product[field]),
    readInto(changes: Partial<Pick<ProductRow, Field>>, cell) {
      const result = format.read(cell);
      if ('problem' in result) return result;
      if (result.read !== undefined) changes[field] = result.read;
    },
  };
}

/** Holds the most that one order may take. Empty or 0 is out of stock, which keeps the limit. */
function provinceColumn(id: ProvinceId): ProductColumn {
  return {
    name: id,
    path: `stock.${id}.maxPerOrder`,
    write: ({ stock }) => (stock[id]?.inStock ? String(stock[id].maxPerOrder) : ''),
    readInto(changes, cell) {
      const limit = readWholeNumber(cell || '0');
      if ('problem' in limit) return limit;
      changes.stock ??= {};
      changes.stock[id] = limit.read
        ? { inStock: true, maxPerOrder: limit.read }
        : { inStock: false };
    },
  };
}

export const PRODUCT_COLUMNS: ProductColumn[] = [
  fieldColumn('sku', 'sku', plainText),
  fieldColumn('category', 'categoryId', plainText),
  fieldColumn('name_es', 'nameEs', plainText),
  fieldColumn('name_en', 'nameEn', plainText),
  fieldColumn('description_es', 'descriptionEs', plainText),
  fieldColumn('description_en', 'descriptionEn', plainText),
  fieldColumn('unit', 'unit', plainText),
  fieldColumn('price_eur', 'priceEurCents', amountIn('EUR')),
  fieldColumn('price_usd', 'priceUsdCents', amountIn('USD')),
  fieldColumn('is_combo', 'isCombo', yesOrNo),
  fieldColumn('keep_cold', 'keepCold', yesOrNo),
  fieldColumn('active', 'active', yesOrNo),
  fieldColumn('keywords', 'keywords', list),
  fieldColumn('pictures', 'imageIds', {
    ...list,
    write: (ids) => list.write(ids.map(pictureName)),
  }),
  ...PROVINCE_IDS.map(provinceColumn),
];

export const PRODUCT_HEADINGS = PRODUCT_COLUMNS.map(({ name }) => name);
