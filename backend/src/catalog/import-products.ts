import type { ImportedProduct, ImportResult } from '@jabita/core/api/staff-catalog';
import { fold } from '@jabita/core/text';
import type { Parts } from '../parts';
import type { CategoryRow, ProductRow } from '../store/catalog';
import type { Transaction } from '../store/store';
import { refuseIfAny, type Problem } from '../tables/problems';
import { readRecords, type Records } from '../tables/read-records';
import { inTurns, turnsOf } from '../tables/rows';
import { editCatalog } from './edit-catalog';
import { PRODUCT_COLUMNS, PRODUCT_HEADINGS } from './product-columns';
import { readProduct } from './read-product';

const PREVIEWED_PRODUCTS = 300;

interface Edit {
  row: number;
  before: ProductRow | undefined;
  after: ProductRow;
}

export function readProductTable(bytes: Buffer): Promise<Records> {
  return readRecords(bytes, 'sku', PRODUCT_HEADINGS);
}

/** Ids come last, so that one wins over another category's name. */
function idsByName(categories: CategoryRow[]): Map<string, string> {
  const fields = ['nameEn', 'nameEs', 'id'] as const;
  return new Map(fields.flatMap((field) => categories.map((row) => [fold(row[field]), row.id])));
}

function differs(before: ProductRow | undefined, after: ProductRow): boolean {
  return !before || PRODUCT_COLUMNS.some(({ write }) => write(before) !== write(after));
}

async function planEdits(
  tx: Transaction,
  { records, locate }: Records,
  imageIds = new Map<string, string>(),
): Promise<Edit[]> {
  const bySku = new Map((await tx.products.all()).map((product) => [fold(product.sku), product]));
  const context = { now: tx.now(), categoryIds: idsByName(await tx.categories.all()), imageIds };
  const edits: Edit[] = [];
  const problems: Problem[] = [];

  for await (const { row, cells, problem } of inTurns(records)) {
    if (problem) {
      problems.push(problem);
      continue;
    }
    const before = bySku.get(fold(cells.get('sku') ?? ''));
    const outcome = readProduct(cells, before, context);
    if (outcome instanceof Map) {
      for (const [column, fault] of outcome) {
        problems.push(locate(row, column, { ...fault, value: cells.get(column) }));
      }
    } else if (differs(before, outcome)) edits.push({ row, before, after: outcome });
  }
  refuseIfAny(problems);
  return edits;
}

function preview({ row, before, after }: Edit): ImportedProduct {
  const fields = PRODUCT_COLUMNS.map(({ name, write }) => ({
    column: name,
    from: before ? write(before) : '',
    to: write(after),
  })).filter(({ from, to }) => from !== to);
  const { sku, nameEs, nameEn } = after;
  return { row, sku, nameEs, nameEn, action: before ? 'updated' : 'created', fields };
}

function summarize({ records }: Records, edits: Edit[]): ImportResult {
  const updated = edits.filter(({ before }) => before).length;
  return {
    created: edits.length - updated,
    updated,
    unchanged: records.length - edits.length,
    changes: edits.slice(0, PREVIEWED_PRODUCTS).map(preview),
    picturesIgnored: records.some(({ cells }) => cells.get('pictures')),
  };
}

export async function saveProductTable(
  tx: Transaction,
  table: Records,
  imageIds?: Map<string, string>,
): Promise<ImportResult> {
  const edits = await planEdits(tx, table, imageIds);
  for await (const turn of turnsOf(edits)) await tx.products.save(turn.map(({ after }) => after));
  return summarize(table, edits);
}

export async function importProducts(
  { store }: Parts,
  bytes: Buffer,
  dryRun = false,
): Promise<ImportResult> {
  const table = await readProductTable(bytes);
  return dryRun
    ? summarize(table, await store.transaction((tx) => planEdits(tx, table)))
    : editCatalog(store, (tx) => saveProductTable(tx, table));
}
