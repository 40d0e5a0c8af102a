import { signInCodeOf, type Mailbox } from './mailbox/mailbox';
import { openTogether, type Keep } from './open-together';
import { Refusal } from './refusal';

const PARENT_POLL_MS = 200;

/** Runs a command until Ctrl-C or a failure, then closes all that it keeps. */
export async function runCommand(
  command: (keep: Keep, stopped: Promise<void>) => Promise<void>,
): Promise<void> {
  const stopped = whenStopped();
  try {
    const opened = await openTogether((keep) => command(keep, stopped));
    await opened.close();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
  process.exit();
}

function whenStopped(): Promise<void> {
  return new Promise((stop) => {
    // Not `once`: npm passes on a Ctrl-C that the terminal has already sent.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
    // A SIGTERM for npm ends the shell that stands between us, and goes no further.
    const parent = process.ppid;
    setInterval(() => process.ppid === parent || stop(), PARENT_POLL_MS);
  });
}

function explain(error: unknown): unknown {
  if (error instanceof Refusal) return error.message;
  const { code, port, address } = error as { code?: string; port?: number; address?: string };
  if (code === 'EADDRINUSE') {
    return `Port ${port} is in use. Stop what uses it, or set PORT (the API and the next three) and APP_PORT.`;
  }
  return code === 'EADDRNOTAVAIL' ? `HOST is ${address}, which is not this computer.` : error;
}

export function printSignInCodes(mailbox: Mailbox, print: (line: string) => void): void {
  mailbox.onMessage((message) => {
    const code = signInCodeOf(message);
    if (code) print(`Sign-in code for ${message.to}: ${code}`);
  });
}
