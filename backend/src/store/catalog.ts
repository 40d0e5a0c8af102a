import type { ProvinceId } from '@jabita/core/provinces';
import type { Rows } from './rows';

export interface ProvinceRow {
  id: ProvinceId;
  name: string;
  active: boolean;
  expressAvailable: boolean;
  notice: string | null;
}

export interface CategoryRow {
  id: string;
  nameEs: string;
  nameEn: string;
  sort: number;
  imageId: string | null;
}

export type Stock = Partial<Record<ProvinceId, { inStock: boolean; maxPerOrder: number }>>;

export interface ProductRow {
  id: string;
  sku: string;
  categoryId: string;
  nameEs: string;
  nameEn: string;
  descriptionEs: string;
  descriptionEn: string;
  unit: string;
  priceEurCents: number;
  priceUsdCents: number;
  imageIds: string[];
  isCombo: boolean;
  keepCold: boolean;
  keywords: string[];
  active: boolean;
  stock: Stock;
  updatedAt: Date;
}

/** A public picture. Its id is a hash of its bytes, so its address can be cached for good. */
export interface ImageRow {
  id: string;
  full: Buffer;
  small: Buffer;
}

export interface CatalogTables {
  provinces: Pick<Rows<ProvinceRow>, 'get' | 'update'> & { all(): Promise<ProvinceRow[]> };
  categories: {
    /** By `sort`. */
    all(): Promise<CategoryRow[]>;
    save(row: CategoryRow): Promise<void>;
  };
  products: {
    /** In the order in which they were created. */
    all(): Promise<ProductRow[]>;
    getMany(ids: string[]): Promise<ProductRow[]>;
    skus(): Promise<{ sku: string }[]>;
    /** Makes other catalog edits wait until this transaction ends. */
    lockForEditing(): Promise<void>;
    /** Inserts or replaces by id. */
    save(rows: ProductRow[]): Promise<void>;
  };
  images: {
    bytes(id: string, size: 'full' | 'small'): Promise<Buffer | undefined>;
    save(row: ImageRow): Promise<void>;
  };
}
