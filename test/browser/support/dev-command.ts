import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { freePort } from '@jabita/dev/addresses';
import { HOST, optionsFor } from '../../shop/processes';

/** Five in a row, below those that the system hands to other tests' servers. */
async function freePorts() {
  const first = randomInt(10_000, 30_000);
  const ports = [0, 1, 2, 3, 4].map((step) => freePort(HOST, first + step));
  return Promise.all(ports).catch(freePorts);
}

/** `npm run dev` as a terminal runs it: in a process group of its own, which Ctrl-C signals. */
export async function startDevCommand() {
  const ports = await freePorts();
  const npm = spawn('npm', ['run', 'dev'], {
    ...optionsFor({ PORT: ports[0], APP_PORT: ports[4] }),
    detached: true,
  });
  let output = '';
  let hasEnded = false;
  for (const stream of [npm.stdout, npm.stderr]) {
    stream.on('data', (chunk) => npm.emit('news', (output += chunk)));
  }
  // Each process that it starts shares its output, which closes when the last of them has ended.
  const ended = once(npm, 'close').then(() => npm.emit('news', (hasEnded = true)));
  const signal = (name) => hasEnded || process.kill(-npm.pid, name);
  process.once('exit', () => signal('SIGKILL'));

  /** Waits for the pattern, and gives its first group. */
  async function printed(pattern) {
    while (!pattern.test(output)) {
      if (hasEnded) throw new Error(`npm run dev ended without printing ${pattern}:\n${output}`);
      await once(npm, 'news');
    }
    return pattern.exec(output)[1];
  }

  return {
    ports,
    printed,
    output: () => output,
    isRunning: () => !hasEnded,
    mailbox: { latestCode: (to) => printed(new RegExp(`Sign-in code for ${to}: (\\d{6})`)) },
    pressCtrlC: () => signal('SIGINT'),
    close() {
      signal('SIGKILL');
      return ended;
    },
  };
}
