import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, type QueryResultRow } from 'pg';

interface Database {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

export const SERVER_URL =
  process.env.TEST_DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export async function query<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database, or a copy of the named one. */
export async function createDatabase(template = 'template0'): Promise<Database> {
  const name = `jabita_test_${randomBytes(6).toString('hex')}`;
  await query(SERVER_URL, `create database ${name} template ${template}`);
  return databaseNamed(name);
}

export function databaseNamed(name: string): Database {
  return {
    name,
    url: Object.assign(new URL(SERVER_URL), { pathname: name }).href,
    drop: () => query(SERVER_URL, `drop database ${name} with (force)`),
  };
}
