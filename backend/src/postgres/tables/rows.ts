import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Rows } from '../../store/rows';
import { arg, first, prepared, rowArgs, run, type Db } from './statements';

type KeyedTable = PgTable & { id: PgColumn; $inferSelect: { id: string } };
type RowOf<Table extends KeyedTable> = Omit<Table['$inferSelect'], 'seq'> & { id: string };

/** Reads and writes any table by its `id`. */
export function rowsOf<Table extends KeyedTable>(db: Db, typedTable: Table): Rows<RowOf<Table>> {
  // Drizzle cannot follow a table's type through a generic, so the rows are cast back below.
  const table: KeyedTable = typedTable;
  const hasId = eq(table.id, arg('id'));
  const get = prepared(() => db.select().from(table).where(hasId));
  const insert = prepared(() => db.insert(table).values(rowArgs(table)));
  const remove = prepared(() => db.delete(table).where(hasId).returning());
  const updates = new Map<string, (args: object) => Promise<unknown>>();

  function updateOf(fields: string[]): (args: object) => Promise<unknown> {
    const key = fields.join();
    const update =
      updates.get(key) ??
      prepared(() =>
        db
          .update(table)
          .set(Object.fromEntries(fields.map((field) => [field, arg(field)])))
          .where(hasId),
      );
    updates.set(key, update);
    return update;
  }

  return {
    get: (id) => first(get({ id }) as Promise<RowOf<Table>[]>),
    insert: (row) => run(insert(row)),
    delete: (id) => first(remove({ id }) as Promise<RowOf<Table>[]>),
    async update(id, changes) {
      const given = Object.entries(changes).filter(([, value]) => value !== undefined);
      if (given.length > 0) await updateOf(given.map(([field]) => field))({ ...changes, id });
    },
  };
}

/** Finds the row that has a value in a unique column. */
export function finderBy<Table extends PgTable>(
  db: Db,
  table: Table,
  column: PgColumn,
): (value: string) => Promise<Table['$inferSelect'] | undefined> {
  const find = prepared(() =>
    db
      .select()
      .from<PgTable>(table)
      .where(eq(column, arg('value'))),
  );
  return (value) => first(find({ value }));
}

/** Lists the rows that have a value in a column, oldest first. */
export function listerBy<Table extends PgTable & { seq: PgColumn }>(
  db: Db,
  table: Table,
  column: PgColumn,
): (value: string) => Promise<Table['$inferSelect'][]> {
  const list = prepared(() =>
    db
      .select()
      .from<PgTable>(table)
      .where(eq(column, arg('value')))
      .orderBy(table.seq),
  );
  return (value) => list({ value });
}
