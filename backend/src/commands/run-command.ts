import { ApiError } from '../http/api-error';
import { SettingsError } from '../settings/read-settings';

/** Something that the operator can mend. Its message says what, so it is shown without a stack. */
export class CommandError extends Error {}

function speaksForItself(error: unknown): error is Error {
  return [CommandError, SettingsError, ApiError].some((kind) => error instanceof kind);
}

/** Ends the process itself, since a connection to a service that hangs would keep it alive. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
    process.stdout.write('', () => process.exit());
  } catch (error) {
    if (!speaksForItself(error)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}
