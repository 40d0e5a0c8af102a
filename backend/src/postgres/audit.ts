import type { Client } from 'pg';

/** Gives one sentence for each thing that is wrong. */
export type Audit = (client: Client) => Promise<string[]>;

/** The queries run as one statement, and so see one moment of a shop that is open. */
export function auditOf(...queries: string[]): Audit {
  const text = queries.map((query) => `(${query})`).join(' union all ');
  return async (client) => (await client.query<[string]>({ text, rowMode: 'array' })).rows.flat();
}
