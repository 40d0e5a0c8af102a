import { newProduct, productChanges, type ProductChanges } from '@jabita/core/api/staff-catalog';
import { fieldErrorsOf, type Issue } from '@jabita/core/field-errors';
import { fold } from '@jabita/core/text';
import type { ProductRow } from '../store/catalog';
import { faultOf } from '../tables/cell-formats';
import type { Fault } from '../tables/problems';
import { PRODUCT_COLUMNS } from './product-columns';
import { changedProduct, createdProduct } from './product-rows';

/** By column name. */
type Faults = Map<string, Fault>;

export interface ImportContext {
  now: Date;
  /** By folded id or name. */
  categoryIds: Map<string, string>;
  /** By file name. An upload brings no pictures. */
  imageIds: Map<string, string>;
}

function changesIn(
  cells: Map<string, string>,
  context: ImportContext,
  faults: Faults,
): ProductChanges {
  const typed: ProductChanges = {};
  for (const column of PRODUCT_COLUMNS) {
    const cell = cells.get(column.name);
    const fault = cell === undefined ? undefined : column.readInto(typed, cell);
    if (fault) faults.set(column.name, fault);
  }

  const { imageIds: pictureNames = [], ...changes } = typed;
  if (changes.categoryId) {
    changes.categoryId = context.categoryIds.get(fold(changes.categoryId));
    if (!changes.categoryId) faults.set('category', { problem: 'unknown_category' });
  }
  const imageIds = new Set(pictureNames.flatMap((name) => context.imageIds.get(name) ?? []));
  return imageIds.size > 0 ? { ...changes, imageIds: [...imageIds] } : changes;
}

function applied(
  changes: ProductChanges,
  before: ProductRow | undefined,
  now: Date,
): ProductRow | Issue[] {
  if (before) {
    const { data, error } = productChanges.safeParse({ ...changes, sku: before.sku });
    return error ? error.issues : changedProduct(before, data, now);
  }
  const { data, error } = newProduct.safeParse(changes);
  return error ? error.issues : createdProduct(data, now);
}

/** The product as a row leaves it, held to the same rules as in the editor, or the row's faults. */
export function readProduct(
  cells: Map<string, string>,
  before: ProductRow | undefined,
  context: ImportContext,
): ProductRow | Faults {
  const faults: Faults = new Map();
  const outcome = applied(changesIn(cells, context, faults), before, context.now);
  if (!Array.isArray(outcome)) return faults.size > 0 ? faults : outcome;

  const errors = fieldErrorsOf(outcome);
  for (const { name, path, restate } of PRODUCT_COLUMNS) {
    const error = errors[path];
    if (!error || faults.has(name)) continue;
    const fault = faultOf(error);
    faults.set(name, restate?.(fault) ?? fault);
  }
  // In a short price list, a SKU that nothing has is far likelier a slip than a new product.
  const lacksColumns = [...faults.keys()].some((name) => !cells.has(name));
  return lacksColumns ? new Map([['sku', { problem: 'unknown_sku' }]]) : faults;
}
