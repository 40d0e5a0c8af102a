import type { Category } from '@jabita/core/api/catalog';
import type { ImportResult, ProductChanges, StaffProduct } from '@jabita/core/api/staff-catalog';
import { MINUTE } from '@jabita/core/time';
import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Http } from '../services/http';
import { saveFile } from '../services/save-file';
import { upload } from '../services/upload';
import type { Outcome } from '../types/failure';
import type { PickedFile } from '../types/picked-file';
import { api, withHttp } from './api';
import type { Dispatch } from './store';

const PRODUCTS = '/staff/products';

interface Lifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: StaffProduct }>;
}

/** The list is too large to fetch again for one product, so each answer is written into it. */
async function keepInList(_arg: unknown, { dispatch, queryFulfilled }: Lifecycle): Promise<void> {
  const product = (await queryFulfilled.catch(() => undefined))?.data;
  if (!product) return;
  const { updateQueryData, upsertQueryEntries } = staffCatalogApi.util;
  dispatch(upsertQueryEntries([{ endpointName: 'staffProduct', arg: product.id, value: product }]));
  dispatch(
    updateQueryData('staffProducts', undefined, (draft) => {
      const listed = original(draft) ?? [];
      const index = listed.findIndex(({ id }) => id === product.id);
      // An unchanged product leaves the list the same array, so its search index stands.
      if (index >= 0) draft[index] = copyWithStructuralSharing(listed[index], product);
      else draft.push(product);
    }),
  );
}

function sendTable(
  http: Http,
  file: PickedFile,
  params: { dryRun: boolean },
): Promise<Outcome<ImportResult>> {
  return upload(http, { url: `${PRODUCTS}/import`, params, file });
}

export const staffCatalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    categories: build.query<Category[], void>({ query: () => ({ url: '/categories' }) }),
    staffProducts: build.query<StaffProduct[], void>({
      query: () => ({ url: PRODUCTS }),
      providesTags: ['Catalog'],
    }),
    staffProduct: build.query<StaffProduct, string>({
      query: (id) => ({ url: `${PRODUCTS}/${id}` }),
      onQueryStarted: keepInList,
      keepUnusedDataFor: 0,
    }),
    saveProduct: build.mutation<StaffProduct, ProductChanges & { id?: string }>({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PATCH', url: `${PRODUCTS}/${id}`, data }
          : { method: 'POST', url: PRODUCTS, data },
      onQueryStarted: keepInList,
    }),
    addPicture: build.mutation<StaffProduct, { id: string; file: PickedFile }>({
      queryFn: withHttp((http, { id, file }) =>
        upload<StaffProduct>(http, { url: `${PRODUCTS}/${id}/images`, file }),
      ),
      onQueryStarted: keepInList,
    }),
    // As bytes, since text would lose the byte-order mark by which Excel knows UTF-8.
    exportCatalog: build.mutation<void, { name: string }>({
      query: () => ({ url: `${PRODUCTS}/export`, responseType: 'arraybuffer', timeout: MINUTE }),
      transformResponse: (bytes: ArrayBuffer, _meta, { name }) => saveFile(name, 'text/csv', bytes),
    }),
    importPreview: build.query<ImportResult, PickedFile>({
      queryFn: withHttp((http, file) => sendTable(http, file, { dryRun: true })),
      keepUnusedDataFor: 0,
    }),
    importCatalog: build.mutation<ImportResult, PickedFile>({
      queryFn: withHttp((http, file) => sendTable(http, file, { dryRun: false })),
      invalidatesTags: ['Catalog'],
    }),
  }),
});

export const {
  useCategoriesQuery,
  useStaffProductsQuery,
  useStaffProductQuery,
  useSaveProductMutation,
  useAddPictureMutation,
  useExportCatalogMutation,
  useImportPreviewQuery,
  useImportCatalogMutation,
} = staffCatalogApi;
