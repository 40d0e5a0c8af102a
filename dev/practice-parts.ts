import { createClients } from '@jabita/backend/clients';
import { createLog } from '@jabita/backend/log';
import type { Parts } from '@jabita/backend/parts';
import { openPostgresStore } from '@jabita/backend/postgres/postgres-store';
import type { Settings } from '@jabita/backend/settings/settings';
import { claimDatabase, recordSeeded } from './dev-database';
import type { StandInGateway } from './gateway/gateway';
import { recallPayments } from './gateway/recall-payments';
import { createMemoryStore } from './memory-store/memory-store';
import { openTogether } from './open-together';
import { MovableClock } from './seed/movable-clock';
import { seedShop } from './seed/seed-shop';

/** The real clients, and a seeded store: on PostgreSQL when given its address, else in memory. */
export function openPracticeParts(
  settings: Settings,
  gateway: StandInGateway,
  databaseUrl?: string,
): Promise<Parts & { close(): Promise<void> }> {
  return openTogether(async (keep) => {
    const clock = new MovableClock();
    const log = createLog('warn');
    const isSeeded = databaseUrl && (await claimDatabase(databaseUrl)).isSeeded;
    const clients = createClients(settings);
    keep(clients.mailer);
    const store = keep(
      databaseUrl ? await openPostgresStore(databaseUrl, { clock, log }) : createMemoryStore(clock),
    );
    const parts = { settings, clock, log, store, ...clients };

    if (isSeeded) {
      await recallPayments(store, gateway.payments);
    } else {
      await seedShop(parts, gateway);
      if (databaseUrl) await recordSeeded(databaseUrl);
    }
    return parts;
  });
}
