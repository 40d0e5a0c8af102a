import { province } from '@jabita/core/api/catalog';
import { byId, provinceId } from '@jabita/core/api/fields';
import {
  importQuery,
  importResult,
  newProduct,
  productChanges,
  provinceChanges,
  staffProduct,
  type StaffProduct,
} from '@jabita/core/api/staff-catalog';
import { LIMITS } from '@jabita/core/limits';
import * as z from 'zod/mini';
import type { Api } from '../http/api';
import { prepareReply, sendPrepared } from '../http/prepared-reply';
import { enableUploads, readUploadedFile } from '../http/uploads';
import type { Parts } from '../parts';
import type { ProductRow } from '../store/catalog';
import { addProductImage, changeProduct, createProduct, productOf } from './edit-products';
import { changeProvince } from './edit-province';
import { exportProducts } from './export-products';
import { importProducts } from './import-products';
import { presentProductToStaff } from './present-catalog';

export async function staffCatalogRoutes(app: Api, parts: Parts): Promise<void> {
  const present = (row: ProductRow): StaffProduct => presentProductToStaff(parts.settings, row);
  const consumes = ['multipart/form-data'];
  await enableUploads(app);

  app.get(
    '/staff/products',
    { schema: { response: { 200: z.array(staffProduct) } } },
    async (_request, reply) => {
      const products = (await parts.store.products.all()).map(present);
      return sendPrepared(reply, await prepareReply(products), 'no-store');
    },
  );

  app.get(
    '/staff/products/:id',
    { schema: { params: byId, response: { 200: staffProduct } } },
    async ({ params }) => present(await productOf(parts.store, params.id)),
  );

  app.post(
    '/staff/products',
    { schema: { body: newProduct, response: { 201: staffProduct } } },
    async ({ body }, reply) => reply.code(201).send(present(await createProduct(parts, body))),
  );

  app.patch(
    '/staff/products/:id',
    { schema: { params: byId, body: productChanges, response: { 200: staffProduct } } },
    async ({ params, body }) => present(await changeProduct(parts, params.id, body)),
  );

  app.post(
    '/staff/products/:id/images',
    { schema: { params: byId, consumes, response: { 201: staffProduct } } },
    async (request, reply) => {
      const picture = await readUploadedFile(request, LIMITS.photoBytes);
      const product = await addProductImage(parts, request.params.id, picture);
      return reply.code(201).send(present(product));
    },
  );

  app.get(
    '/staff/products/export',
    { schema: { produces: ['text/csv'] } },
    async (_request, reply) => {
      const csv = await exportProducts(parts);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="products.csv"')
        .send(csv);
    },
  );

  app.post(
    '/staff/products/import',
    { schema: { querystring: importQuery, consumes, response: { 200: importResult } } },
    async (request) =>
      importProducts(
        parts,
        await readUploadedFile(request, LIMITS.tableBytes),
        request.query.dryRun,
      ),
  );

  app.patch(
    '/staff/provinces/:id',
    {
      schema: {
        params: z.object({ id: provinceId }),
        body: provinceChanges,
        response: { 200: province },
      },
    },
    ({ params, body }) => changeProvince(parts, params.id, body),
  );
}
