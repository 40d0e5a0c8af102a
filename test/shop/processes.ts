import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const HOST = '127.0.0.1';
// As `npm start` and `npm run admin` run them, but without reading .env.
export const SERVER = [process.execPath, '--max-old-space-size=1024', 'backend/dist/main.js'];
export const ADMIN = [process.execPath, 'backend/dist/admin.js'];

// Nothing else is inherited, so no setting of a real shop can reach a test's server.
const { PATH, HOME, USER, PGPASSWORD } = process.env;
const optionsFor = (variables, cwd = ROOT) => ({
  cwd,
  env: { PATH, HOME, USER, PGPASSWORD, npm_config_update_notifier: 'false', ...variables },
});

export async function freePort() {
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Gives `{code, stdout, stderr}`, also when the command fails. */
export function runToEnd([file, ...args], variables, cwd) {
  return new Promise((resolve) => {
    execFile(file, args, optionsFor(variables, cwd), (error, stdout, stderr) =>
      resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
    );
  });
}

/** Resolves once the server serves and runs jobs. `log` holds its log, an object a line. */
export async function spawnServer(variables, [file, ...args] = SERVER) {
  const child = spawn(file, args, optionsFor(variables));
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  const leaveNoOrphan = () => child.kill();
  process.once('exit', leaveNoOrphan);
  child.once('exit', () => process.off('exit', leaveNoOrphan));
  const log = [];
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));

  const { pid } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(JSON.parse(line));
      if (log.at(-1).msg === 'started') resolve(log.at(-1));
    });
    exited.then((code) =>
      reject(new Error(`Exited with ${code}: ${errors}${JSON.stringify(log)}`)),
    );
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    url: `http://${HOST}:${variables.PORT}`,
    pid,
    log,
    isRunning,
    /** Gives the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
    close() {
      if (isRunning()) process.kill(pid, 'SIGKILL');
      return exited;
    },
  };
}
