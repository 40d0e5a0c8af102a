import { createClients } from './clients';
import type { Parts } from './parts';
import { openPostgresStore } from './postgres/postgres-store';

/** The real database, clock and services. */
export async function openParts({
  settings,
  log,
}: Pick<Parts, 'settings' | 'log'>): Promise<Parts> {
  const clock = { now: () => new Date() };
  const store = await openPostgresStore(settings.databaseUrl, { clock, log });
  return { settings, clock, log, store, ...createClients(settings) };
}

export async function closeParts({ store, mailer }: Parts): Promise<void> {
  await store.close();
  mailer.close();
}
