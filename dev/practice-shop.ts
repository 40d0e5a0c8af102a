import cors from '@fastify/cors';
import { createApi } from '@jabita/backend/http/create-api';
import { jobHandlers } from '@jabita/backend/jobs';
import { createServer } from '@jabita/backend/server';
import { readSettings } from '@jabita/backend/settings/read-settings';
import type { Settings } from '@jabita/backend/settings/settings';
import { APP_SCHEME, appPaths } from '@jabita/core/links';
import { HOUR, SECOND } from '@jabita/core/time';
import { freePort, LOOPBACK, urlOf, type Addresses } from './addresses';
import { addFailureSwitch, type FailureSwitch } from './failures';
import { openTogether } from './open-together';
import { openPracticeParts } from './practice-parts';
import { startServices, type Services } from './services';

export interface PracticeShop extends Services {
  apiUrl: string;
  appUrl: string;
  /** Makes the API fail. */
  switch: FailureSwitch;
}

type Origins = [printed: string, ...others: string[]];

/** All of `npm run dev` but Expo. Any port but the app's can be 0, which takes a free one. */
export function startPracticeShop({
  host,
  ports,
  databaseUrl,
}: Addresses & { databaseUrl?: string }): Promise<PracticeShop> {
  return openTogether(async (keep) => {
    const port = await freePort(host, ports.api);
    const apiUrl = urlOf(host, port);
    const origins: Origins = [urlOf('localhost', ports.app), urlOf(LOOPBACK, ports.app)];
    const services = keep(await startServices({ host, ports, publicUrl: apiUrl }));
    const settings = practiceSettings(services, origins);
    const parts = keep(await openPracticeParts(settings, services.gateway, databaseUrl));

    // These come before the server's own hooks, so that its refusals reach the browser too.
    const api = keep(createApi(parts.log, settings.trustProxy));
    await api.register(cors, {
      origin: origins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['ETag', 'Retry-After', 'Content-Disposition'],
      maxAge: HOUR / SECOND,
    });
    const shop = { apiUrl, appUrl: settings.appUrl, switch: addFailureSwitch(api) };
    keep({ close: () => api.server.closeAllConnections() });

    await createServer(parts, api);
    await api.listen({ host, port });
    await parts.store.startJobs(jobHandlers(parts));
    services.showShop({ ...shop, store: parts.store });
    return { ...services, ...shop };
  });
}

function practiceSettings({ variables }: Services, origins: Origins): Settings {
  // A real shop refuses plain http beyond loopback, which is how a phone reaches this one.
  const settings = readSettings({
    ...variables,
    PUBLIC_URL: `http://${LOOPBACK}`,
    GATEWAY_URL: `http://${LOOPBACK}`,
    DATABASE_URL: 'postgres://handed-in',
  });
  return {
    ...settings,
    publicUrl: variables.PUBLIC_URL,
    gateway: settings.gateway && { ...settings.gateway, url: variables.GATEWAY_URL },
    appUrl: origins[0],
    redirectUris: [`${APP_SCHEME}://`, ...origins.map((origin) => `${origin}/`)].map(
      (base) => base + appPaths.auth,
    ),
  };
}
