import { randomUUID } from 'node:crypto';
import { PROVINCE_IDS } from '@jabita/core/provinces';

const PANTRY = { id: 'pantry', nameEs: 'Despensa', nameEn: 'Pantry', sort: 1, imageId: null };
const EVERYWHERE = Object.fromEntries(
  PROVINCE_IDS.map((id) => [id, { inStock: true, maxPerOrder: 20 }]),
);

/** In stock everywhere, but for the provinces that `stock` names. */
export function addProduct(store, { stock, ...fields } = {}) {
  return store.transaction(async (tx) => {
    const id = randomUUID();
    const product = {
      id,
      sku: `sku-${id}`,
      categoryId: PANTRY.id,
      nameEs: 'Arroz blanco',
      nameEn: 'White rice',
      descriptionEs: '',
      descriptionEn: '',
      unit: '5 lb',
      priceEurCents: 1000,
      priceUsdCents: 1100,
      imageIds: [],
      isCombo: false,
      keepCold: false,
      keywords: [],
      active: true,
      stock: { ...EVERYWHERE, ...stock },
      updatedAt: tx.now(),
      ...fields,
    };
    await tx.categories.save({ ...PANTRY, id: product.categoryId });
    await tx.products.save([product]);
    tx.publish({ type: 'catalog' });
    return product;
  });
}
