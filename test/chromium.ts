import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)));
const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath;

/** The machine's own Chromium, kept on loopback. */
export const CHROMIUM = {
  executablePath: candidates.find((path) => existsSync(path)),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
