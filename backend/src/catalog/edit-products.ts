import type { NewProduct, ProductChanges } from '@jabita/core/api/staff-catalog';
import { LIMITS } from '@jabita/core/limits';
import { fold } from '@jabita/core/text';
import { ApiError, found, invalidField } from '../http/api-error';
import { prepareCatalogImage } from '../media/pictures';
import type { Parts } from '../parts';
import type { ProductRow } from '../store/catalog';
import type { Tables, Transaction } from '../store/store';
import { editCatalog } from './edit-catalog';
import { changedProduct, createdProduct } from './product-rows';

async function checkChanges(
  tx: Transaction,
  { sku, categoryId, imageIds }: ProductChanges,
  before?: ProductRow,
): Promise<void> {
  if (categoryId && !(await tx.categories.all()).some(({ id }) => id === categoryId)) {
    throw invalidField('categoryId', { code: 'invalid' });
  }
  const ownImages = new Set(before?.imageIds);
  if (imageIds?.some((id) => !ownImages.delete(id))) {
    throw invalidField('imageIds', { code: 'invalid' });
  }
  if (sku && fold(sku) !== fold(before?.sku ?? '')) {
    const skus = (await tx.products.skus()).map((product) => fold(product.sku));
    if (skus.includes(fold(sku))) throw new ApiError('sku_taken');
  }
}

export async function productOf(tables: Tables, id: string): Promise<ProductRow> {
  const [product] = await tables.products.getMany([id]);
  return found(product);
}

async function save(tx: Transaction, product: ProductRow): Promise<ProductRow> {
  await tx.products.save([product]);
  return product;
}

export function createProduct({ store }: Parts, fields: NewProduct): Promise<ProductRow> {
  return editCatalog(store, async (tx) => {
    await checkChanges(tx, fields);
    return save(tx, createdProduct(fields, tx.now()));
  });
}

export function changeProduct(
  { store }: Parts,
  id: string,
  changes: ProductChanges,
): Promise<ProductRow> {
  return editCatalog(store, async (tx) => {
    const product = await productOf(tx, id);
    await checkChanges(tx, changes, product);
    return save(tx, changedProduct(product, changes, tx.now()));
  });
}

/** Sending the same picture again adds nothing, so a failed upload is safe to repeat. */
export async function addProductImage(
  { store }: Parts,
  id: string,
  bytes: Buffer,
): Promise<ProductRow> {
  const image = await prepareCatalogImage(bytes);
  return editCatalog(store, async (tx) => {
    const product = await productOf(tx, id);
    const imageIds = [...new Set([...product.imageIds, image.id])];
    if (imageIds.length > LIMITS.productImages) throw new ApiError('too_many_images');

    await tx.images.save(image);
    return save(tx, changedProduct(product, { imageIds }, tx.now()));
  });
}
