import { createLog } from '../log';
import { openPostgresStore } from '../postgres/postgres-store';
import { createClock } from './clock';
import { createDatabase } from './databases';
import { dropWithSpares } from './spare-databases';

/** Migrates once a run. Each worker then copies the result. */
export default async function setup(project) {
  const template = await createDatabase();
  const store = await openPostgresStore(template.url, {
    clock: createClock(),
    log: createLog('error'),
  });
  await store.close();
  project.provide('template', template.name);
  return () => dropWithSpares(template.name);
}
