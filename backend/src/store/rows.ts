export interface Rows<Row extends { id: string }> {
  get(id: string): Promise<Row | undefined>;
  insert(row: Row): Promise<void>;
  /** Fields that are `undefined` stay as they are. */
  update(id: string, changes: Partial<Omit<Row, 'id'>>): Promise<void>;
  /** Gives the row to only one of several callers. */
  delete(id: string): Promise<Row | undefined>;
}

/** A row with its place in the order of insertion. */
export type Listed<Row> = Row & { seq: number };

/** The newest rows that are older than `beforeSeq`. */
export interface Slice {
  beforeSeq: number;
  limit: number;
}
