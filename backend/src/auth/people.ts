import type { Person } from '@jabita/core/api/staff-orders';
import type { Tables } from '../store/store';

/** Looks up several people at once, and gives what staff may see of each. */
export async function peopleFinder(
  tables: Tables,
  ids: (string | null)[],
): Promise<(id: string | null) => Person | null> {
  const profiles = await tables.profiles.getMany([...new Set(ids)].filter((id) => id !== null));
  const people = new Map<string | null, Person>(
    profiles.map(({ id, displayName, email, phone }) => [id, { id, displayName, email, phone }]),
  );
  return (id) => people.get(id) ?? null;
}
