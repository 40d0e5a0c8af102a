import { DEV_MARK_TABLE, hasDevMark, withConnection } from '@jabita/backend/postgres/dev-mark';
import { Refusal } from './refusal';

const ANY_TABLE = `select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
  where relkind in ('r', 'p', 'm', 'f') and nspname !~ '^(pg_|information_schema$)' limit 1`;

/** Marks an empty database as a practice shop's. One that holds anything else is left as it is. */
export async function claimDatabase(url: string): Promise<{ isSeeded: boolean }> {
  const isMarked = await hasDevMark(url).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Refusal(`The database at DEV_DATABASE_URL cannot be opened: ${message || code}`);
  });
  if (isMarked) {
    if (await hasRows(url, `select from ${DEV_MARK_TABLE}`)) return { isSeeded: true };
    throw new Refusal(
      'The database at DEV_DATABASE_URL is half seeded. Drop it and create it again.',
    );
  }
  if (await hasRows(url, ANY_TABLE)) {
    throw new Refusal('The database at DEV_DATABASE_URL holds other data. Name an empty one.');
  }
  await withConnection(url, (client) =>
    client.query(`create table ${DEV_MARK_TABLE} (seeded_at timestamptz not null)`),
  );
  return { isSeeded: false };
}

export async function recordSeeded(url: string): Promise<void> {
  await withConnection(url, (client) =>
    client.query(`insert into ${DEV_MARK_TABLE} values (now())`),
  );
}

async function hasRows(url: string, query: string): Promise<boolean> {
  const { rows } = await withConnection(url, (client) => client.query(query));
  return rows.length > 0;
}
