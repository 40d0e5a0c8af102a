import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@jabita/core/time';
import { LOOPBACK, urlOf, type Addresses } from './addresses';
import { Refusal } from './refusal';

const POLL_MS = 250;
const PATIENCE_MS = 3 * SECOND;
const { resolve } = createRequire(import.meta.url);

export interface ExpoServer {
  /** Whether the web bundle was built. When it was not, Expo has printed why. */
  bundled: Promise<boolean>;
  /** Rejects if Expo fails first. */
  runUntil(stopped: Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export function startExpo(addresses: Addresses): ExpoServer {
  const { host, ports } = addresses;
  const reach = [LOOPBACK, 'localhost'].includes(host) ? '--localhost' : '--lan';
  const child = spawn(
    process.execPath,
    [resolve('expo/bin/cli'), 'start', reach, '--port', String(ports.app)],
    {
      cwd: import.meta.dirname,
      env: variablesFor(addresses),
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const running = new AbortController();
  const exited = once(child, 'exit').finally(() => running.abort());

  return {
    bundled: bundleForWeb(urlOf(LOOPBACK, ports.app), running.signal).catch(() => false),
    async runUntil(stopped) {
      await Promise.race([stopped, exited]);
      if (child.exitCode) throw new Refusal('Expo stopped, for the reason above.');
    },
    async close() {
      child.kill();
      const impatience = setTimeout(() => child.kill('SIGKILL'), PATIENCE_MS);
      await exited;
      clearTimeout(impatience);
    },
  };
}

/** Besides naming the API, these keep the Expo CLI from reading .env and from calling outside. */
function variablesFor({ host, ports }: Addresses): NodeJS.ProcessEnv {
  const apiUrl = urlOf(host, ports.api);
  const noLanProbe = JSON.stringify(resolve('../.ci/offline/no-lan.cjs'));
  return {
    ...process.env,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host === LOOPBACK ? undefined : new URL(apiUrl).hostname,
    // Or the screens would be bundled only when first opened, long after "ready".
    EXPO_NO_METRO_LAZY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NODE_OPTIONS: `--require ${noLanProbe} ${process.env.NODE_OPTIONS ?? ''}`,
  };
}

/** Metro bundles on the first request, so we make that request before a person does. */
async function bundleForWeb(url: string, signal: AbortSignal): Promise<boolean> {
  const page = await fetch(url, { headers: { accept: 'text/html' }, signal }).catch(() => null);
  if (!page) {
    await sleep(POLL_MS, undefined, { signal });
    return bundleForWeb(url, signal);
  }
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!script) return false;

  const bundle = await fetch(new URL(script, url), { signal });
  await bundle.arrayBuffer();
  return bundle.ok;
}
