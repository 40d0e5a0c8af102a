import { statement, statementQuery } from '@jabita/core/api/statements';
import { LIMITS } from '@jabita/core/limits';
import type { Api } from '../http/api';
import { enableUploads, readUploadedFile } from '../http/uploads';
import type { Parts } from '../parts';
import { matchDeposits } from './match-deposits';
import { readDeposits } from './read-deposits';

export async function statementRoutes(app: Api, parts: Parts): Promise<void> {
  await enableUploads(app);

  app.post(
    '/staff/statements',
    {
      schema: {
        querystring: statementQuery,
        consumes: ['multipart/form-data'],
        response: { 200: statement },
      },
    },
    async (request) => {
      const file = await readUploadedFile(request, LIMITS.tableBytes);
      const deposits = await readDeposits(file, request.query.currency);
      return { lines: await matchDeposits(parts, deposits) };
    },
  );
}
