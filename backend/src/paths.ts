import { fileURLToPath } from 'node:url';

// `src/` and the bundle in `dist/` are equally deep, so these hold for both.
function besideBackend(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_FOLDER = besideBackend('migrations');
export const ASSETS_FOLDER = besideBackend('assets');
export const WEB_APP_FOLDER = besideBackend('../mobile/dist');
