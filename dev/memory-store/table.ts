import type { Listed, Slice } from '@jabita/backend/store/rows';
import type { Journal } from './journal';

type Match<Row> = Partial<Row> | ((row: Row) => boolean);

/** Rows by id. A row is never changed in place, so one that was handed out stays as it was. */
export class Table<Row extends { id: string }> {
  readonly #rows = new Map<string, Listed<Row>>();
  readonly #journal: Journal;
  #lastSeq = 0;

  constructor(journal: Journal) {
    this.#journal = journal;
  }

  get = (id: string): Listed<Row> | undefined => this.#rows.get(id);

  /** Replaces the row with the same id, in its place. */
  insert = (row: Row): void => {
    this.#write(row.id, { ...row, seq: this.get(row.id)?.seq ?? ++this.#lastSeq });
  };

  update = (id: string, changes: Partial<Omit<Row, 'id'>>): void => {
    const row = this.get(id);
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    if (row) this.#write(id, { ...row, ...Object.fromEntries(given) });
  };

  delete = (id: string): Row | undefined => {
    const row = this.get(id);
    this.#write(id, undefined);
    return row;
  };

  /** The four methods that most of the store's tables share. */
  get byId(): Pick<this, 'get' | 'insert' | 'update' | 'delete'> {
    return { get: this.get, insert: this.insert, update: this.update, delete: this.delete };
  }

  getMany = (ids: string[]): Row[] => [...new Set(ids)].flatMap((id) => this.get(id) ?? []);

  /** Oldest first. */
  where(match: Match<Row> = {}): Listed<Row>[] {
    const fields = Object.keys(match) as (keyof Row)[];
    const matches =
      typeof match === 'function'
        ? match
        : (row: Row) => fields.every((field) => row[field] === match[field]);
    return [...this.#rows.values()].filter(matches).sort((a, b) => a.seq - b.seq);
  }

  find(match: Match<Row>): Row | undefined {
    return this.where(match)[0];
  }

  slice(match: Match<Row>, { beforeSeq, limit }: Slice): Listed<Row>[] {
    return this.where(match)
      .filter((row) => row.seq < beforeSeq)
      .reverse()
      .slice(0, limit);
  }

  insertUnless(taken: Match<Row>, row: Row): boolean {
    if (this.find(taken)) return false;
    this.insert(row);
    return true;
  }

  deleteWhere(match: Match<Row>): void {
    for (const row of this.where(match)) this.delete(row.id);
  }

  #write(id: string, row: Listed<Row> | undefined): void {
    const put = (value?: Listed<Row>): unknown =>
      value ? this.#rows.set(id, value) : this.#rows.delete(id);
    const previous = this.get(id);
    this.#journal.remember(() => put(previous));
    put(row);
  }
}
