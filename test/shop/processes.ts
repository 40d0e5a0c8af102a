import { execFile, type ProcessEnvOptions } from 'node:child_process';
import { fileURLToPath } from 'node:url';

type Command = [file: string, ...args: string[]];

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const HOST = '127.0.0.1';
// As `npm start` and `npm run admin` run them, but without reading .env.
export const SERVER: Command = [
  process.execPath,
  '--max-old-space-size=1024',
  'backend/dist/main.js',
];
export const ADMIN: Command = [process.execPath, 'backend/dist/admin.js'];

/** Nothing else is inherited, so no setting of a real shop can reach a test's server. */
export function optionsFor(variables?: object, cwd = ROOT): ProcessEnvOptions {
  const { PATH, HOME, USER, PGPASSWORD } = process.env;
  return {
    cwd,
    env: { PATH, HOME, USER, PGPASSWORD, npm_config_update_notifier: 'false', ...variables },
  };
}

/** Resolves also when the command fails. */
export function runToEnd(
  [file, ...args]: Command,
  variables?: object,
  cwd?: string,
): Promise<{ code: unknown; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(file, args, optionsFor(variables, cwd), (error, stdout, stderr) =>
      resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
    );
  });
}
