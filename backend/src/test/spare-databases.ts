import { databaseNamed, query, SERVER_URL } from './databases';

// Making and dropping a database costs more than most tests, so each worker reuses its own.
const inUse = new Set();

const EMPTY_EVERY_TABLE = `do $$ begin
  execute (
    select 'with ' || string_agg(format('%I as (delete from public.%1$I)', tablename), ', ') || ' select'
    from pg_tables where schemaname = 'public'
  );
  delete from graphile_worker._private_jobs;
  insert into provinces table as_migrated.provinces;
end $$`;

async function namesStartingWith(prefix) {
  const rows = await query(
    SERVER_URL,
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map(({ datname }) => datname);
}

async function copy(template, { name, url }) {
  await query(SERVER_URL, `create database ${name} template ${template}`);
  await query(
    url,
    `alter database ${name} set synchronous_commit = off;
    create schema as_migrated;
    create table as_migrated.provinces as table provinces`,
  );
}

/** A database that is as the template was, and that no other test has until it is given back. */
export async function borrowDatabase(template, slot = 0) {
  const database = databaseNamed(`${template}_${process.env.VITEST_POOL_ID}_${slot}_spare`);
  if (inUse.has(database.name)) return borrowDatabase(template, slot + 1);
  inUse.add(database.name);

  const [existing] = await namesStartingWith(database.name);
  await (existing ? query(database.url, EMPTY_EVERY_TABLE) : copy(template, database));
  return { url: database.url, giveBack: () => inUse.delete(database.name) };
}

export async function dropWithSpares(template) {
  await Promise.all((await namesStartingWith(template)).map((name) => databaseNamed(name).drop()));
}
