import { hash } from 'node:crypto';
import { getTableColumns, getTableName, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgInsertValue, PgTable } from 'drizzle-orm/pg-core';

export type Db = NodePgDatabase;

export const arg = (name: string): Placeholder => sql.placeholder(name);

interface Preparable<Result> {
  toSQL(): { sql: string };
  prepare(name: string): { execute(args: Record<string, unknown>): Promise<Result> };
}

/** Builds and plans a query once, at its first use: that costs more than running it. */
export function prepared<Result>(
  build: () => Preparable<Result>,
): (args?: object) => Promise<Result> {
  let statement: ReturnType<Preparable<Result>['prepare']> | undefined;
  return (args = {}) => {
    if (!statement) {
      const query = build();
      statement = query.prepare(hash('sha1', query.toSQL().sql));
    }
    return statement.execute({ ...args });
  };
}

export async function first<Row>(rows: PromiseLike<Row[]>): Promise<Row | undefined> {
  return (await rows)[0];
}

export async function wrote(result: PromiseLike<{ rowCount: number | null }>): Promise<boolean> {
  return Boolean((await result).rowCount);
}

export async function run(query: PromiseLike<unknown>): Promise<void> {
  await query;
}

export function isAnyOf(column: PgColumn, list: Placeholder | string[]): SQL {
  return sql`${column} = any(${sql.param(list)})`;
}

function writableColumns(table: PgTable): [field: string, column: PgColumn][] {
  return Object.entries(getTableColumns(table)).filter(([field]) => field !== 'seq');
}

/** An argument for each column, named as its field. */
export function rowArgs<Table extends PgTable>(table: Table): PgInsertValue<Table> {
  const args = writableColumns(table).map(([field]) => [field, arg(field)]);
  return Object.fromEntries(args) as PgInsertValue<Table>;
}

/** For an upsert: every column takes the value that the insert brought. */
export function incoming(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    writableColumns(table).map(([field]) => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(field))}`,
    ]),
  );
}

/** An `insert … select` must name every column, the one that counts rows too. */
export function nextSeq(table: PgTable): SQL {
  return sql.raw(`nextval('${getTableName(table)}_seq_seq')`);
}

/** Selects rows for a table out of one JSON array, so one prepared insert takes any number. */
export function rowsFromJson(table: PgTable, json: Placeholder): SQL {
  const definitions = writableColumns(table).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  const values = Object.keys(getTableColumns(table)).map((field) =>
    field === 'seq' ? nextSeq(table) : sql.identifier(field),
  );
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${json}) as given(${sql.join(definitions, sql`, `)})`;
}
