import { jobHandlers } from './jobs';
import { createLog } from './log';
import { closeParts, openParts } from './open-parts';
import { createServer } from './server';
import { readSettings } from './settings/read-settings';

const settings = readSettings(process.env);
const parts = await openParts({ settings, log: createLog('info') });
const server = await createServer(parts);
await parts.store.startJobs(jobHandlers(parts));
await server.listen({ host: settings.host, port: settings.port });

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close().then(() => closeParts(parts)));
}
