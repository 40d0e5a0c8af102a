import type { Person } from '@jabita/core/api/staff-orders';

/** A display name is optional, so the address that they sign in with stands in for it. */
export function personName(person: Person | null): string | undefined {
  return person?.displayName || (person?.email ?? person?.phone ?? undefined);
}
