import { createLog } from '../log';
import { closeParts, openParts } from '../open-parts';
import type { Parts } from '../parts';
import { hasDevMark } from '../postgres/dev-mark';
import type { Settings } from '../settings/settings';
import { reasonFor } from './reason-for';
import { CommandError } from './run-command';

function refuseDatabase(reason: unknown): never {
  throw new CommandError(`The database at DATABASE_URL cannot be used: ${reasonFor(reason)}`);
}

export async function openRealShop(basics: Pick<Parts, 'settings' | 'log'>): Promise<Parts> {
  if (await hasDevMark(basics.settings.databaseUrl).catch(refuseDatabase)) {
    refuseDatabase('"npm run dev" filled it with sample data. A real shop needs its own.');
  }
  return openParts(basics).catch(refuseDatabase);
}

/** For a command that speaks to the terminal, and so keeps no log. */
export async function withRealShop<Result>(
  settings: Settings,
  work: (parts: Parts) => Promise<Result>,
): Promise<Result> {
  const parts = await openRealShop({ settings, log: createLog('silent') });
  return work(parts).finally(() => closeParts(parts));
}
