import type { Category, Product, Province, ShopConfig } from '@jabita/core/api/catalog';
import type { Outcome } from '../types/failure';
import { api, type StoreServices } from './api';

/** All that shopping needs, so that filtering, searching and pricing work with no connection. */
export interface Catalog {
  config: ShopConfig;
  provinces: Province[];
  categories: Category[];
  products: Product[];
  productsEtag?: string;
}

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query<Catalog, void>({
      async queryFn(_arg, { extra, getState }): Promise<Outcome<Catalog>> {
        const { http } = extra as StoreServices;
        const known = selectCatalog(getState() as ApiState);
        const [config, provinces, categories, products] = await Promise.all([
          http<ShopConfig>({ url: '/config' }),
          http<Province[]>({ url: '/provinces' }),
          http<Category[]>({ url: '/categories' }),
          http<Product[] | ''>({
            url: '/products',
            headers: { 'If-None-Match': known?.productsEtag },
          }),
        ]);
        if (config.error) return config;
        if (provinces.error) return provinces;
        if (categories.error) return categories;
        if (products.error) return products;
        return {
          data: {
            config: config.data,
            provinces: provinces.data,
            categories: categories.data,
            products: products.data || (known?.products ?? []),
            productsEtag: products.meta?.etag,
          },
        };
      },
      providesTags: ['Catalog'],
    }),
  }),
});

type ApiState = { api: ReturnType<typeof api.reducer> };

const selectEntry = catalogApi.endpoints.catalog.select();

export function selectCatalog(state: ApiState): Catalog | undefined {
  return selectEntry(state).data;
}

export const { useCatalogQuery } = catalogApi;
