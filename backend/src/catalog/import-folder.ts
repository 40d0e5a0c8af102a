import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportResult } from '@jabita/core/api/staff-catalog';
import { ApiError } from '../http/api-error';
import type { Parts } from '../parts';
import type { Transaction } from '../store/store';
import type { Records } from '../tables/read-records';
import { editCatalog } from './edit-catalog';
import { imageIdsInUse, readPictures } from './folder-pictures';
import { readCategoryTable, saveCategoryTable } from './import-categories';
import { readProductTable, saveProductTable } from './import-products';

interface CatalogFile<Result> {
  name: string;
  pictureColumn: string;
  read(bytes: Buffer): Promise<Records>;
  save(tx: Transaction, table: Records, imageIds: Map<string, string>): Promise<Result>;
}

const CATEGORIES: CatalogFile<void> = {
  name: 'categories.csv',
  pictureColumn: 'picture',
  read: readCategoryTable,
  save: saveCategoryTable,
};

const PRODUCTS: CatalogFile<ImportResult> = {
  name: 'products.csv',
  pictureColumn: 'pictures',
  read: readProductTable,
  save: saveProductTable,
};

/** Does the slow work on a file and its pictures now, and returns the step that saves them. */
async function prepare<Result>(
  folder: string,
  file: CatalogFile<Result>,
  stored: Set<string>,
): Promise<(tx: Transaction) => Promise<Result>> {
  const path = join(folder, file.name);
  function nameTheFile(error: unknown): never {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(
      error.code,
      error.details,
      `Nothing was imported. In ${path}:\n${error.message}`,
    );
  }

  const bytes = await readFile(path).catch(() => {
    throw new ApiError('not_found', undefined, `${path} is missing or cannot be read.`);
  });
  const table = await file.read(bytes).catch(nameTheFile);
  const pictures = readPictures(join(folder, 'pictures'), table, file.pictureColumn, stored);
  const { images, imageIds } = await pictures.catch(nameTheFile);
  return async (tx) => {
    for (const image of images) await tx.images.save(image);
    return file.save(tx, table, imageIds).catch(nameTheFile);
  };
}

/** Imports categories.csv, products.csv and pictures/, all or nothing. The counts are of products. */
export async function importCatalogFolder(
  { store }: Pick<Parts, 'store'>,
  folder: string,
): Promise<Pick<ImportResult, 'created' | 'updated' | 'unchanged'>> {
  const stored = await imageIdsInUse(store);
  const saveCategories = await prepare(folder, CATEGORIES, stored);
  const saveProducts = await prepare(folder, PRODUCTS, stored);
  return editCatalog(store, async (tx) => {
    await saveCategories(tx);
    const { created, updated, unchanged } = await saveProducts(tx);
    return { created, updated, unchanged };
  });
}
