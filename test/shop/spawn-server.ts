import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { HOST, optionsFor, SERVER } from './processes';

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
