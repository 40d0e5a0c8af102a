import { existsSync } from 'node:fs';
import { CURRENCIES } from '@jabita/core/money';
import { SECOND } from '@jabita/core/time';
import { destination, type Logger } from 'pino';
import type { Api } from '../http/api';
import { codeOf } from '../http/failures';
import { jobHandlers } from '../jobs';
import { createLog } from '../log';
import { closeParts } from '../open-parts';
import type { Parts } from '../parts';
import { WEB_APP_FOLDER } from '../paths';
import { createServer } from '../server';
import { offeredMethods } from '../settings/offered-methods';
import type { Settings } from '../settings/settings';
import { openRealShop } from './open-real-shop';
import { reasonFor } from './reason-for';
import { CommandError } from './run-command';

// A request and then a job can each wait out a time-out. Supervisors commonly kill after 30 s.
const STOP_WITHIN_MS = 25 * SECOND;

/** Serves requests and runs jobs until the process is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  // Lines that come together are written together. pino writes the last ones as the process exits.
  const log = createLog('info', destination({ sync: false }));
  // Node's own report would print the error's message, which can quote personal details.
  process.on('uncaughtException', (error) => quit(log, 'crashed', error));

  const parts = await openRealShop({ settings, log });
  const server = await createServer(parts);
  const toldToStop = stopSignal();
  await listen(server, settings);
  await parts.store.startJobs(jobHandlers(parts));
  warnOfGaps(parts);
  log.info({ publicUrl: settings.publicUrl }, 'started');

  log.info({ signal: await toldToStop }, 'stopping');
  setTimeout(() => quit(log, 'stopped with work unfinished'), STOP_WITHIN_MS);
  await server.close();
  await closeParts(parts);
  log.info('stopped');
}

async function listen(server: Api, { host, port }: Settings): Promise<void> {
  await server.ready();
  await server.listen({ host, port }).catch((error: unknown) => {
    throw new CommandError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} on ${host} is taken. Stop what is using it, or set another PORT.`
        : `Cannot listen at HOST and PORT: ${reasonFor(error)}`,
    );
  });
}

function stopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay: under npm, Ctrl-C arrives twice, and the second would end the process.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

function quit(log: Logger, message: string, error?: Error): never {
  log.fatal({ ...(error && { err: error }) }, message);
  process.exit(1);
}

function warnOfGaps({ settings, log }: Parts): void {
  if (!existsSync(WEB_APP_FOLDER)) log.warn('the web app is not built: run "npm run build"');
  for (const currency of CURRENCIES) {
    if (offeredMethods(settings, currency).length === 0) {
      log.warn({ currency }, 'no payment method is set for this currency');
    }
  }
}
