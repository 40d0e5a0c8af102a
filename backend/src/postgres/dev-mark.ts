import { SECOND } from '@jabita/core/time';
import { Client } from 'pg';

/** A table, not a comment on the database, so that a dump restored elsewhere is marked too. */
export const DEV_MARK_TABLE = 'public.jabita_dev_mark';

/** Whether `npm run dev` filled this database with its sample data and test logins. */
export async function hasDevMark(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await withConnection(databaseUrl, (client) =>
    client.query('select where to_regclass($1) is not null', [DEV_MARK_TABLE]),
  );
  return rowCount === 1;
}

/** For a look at a database before the store opens, since opening it migrates. */
export async function withConnection<Result>(
  connectionString: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10 * SECOND });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
