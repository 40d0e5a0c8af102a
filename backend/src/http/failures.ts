/** A failure whose message we wrote ourselves, and so holds nothing personal. */
export class ServiceFailure extends Error {}

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** What pg says, with no code, when a connection is lost or hangs. */
export const LOST_CONNECTION =
  /^(Connection terminated|timeout ex(ceeded|pired)|Query read timeout|Client (has|was) .* queryable)/;

const TELLING_FIELDS = ['code', 'syscall', 'responseCode', 'table', 'constraint'];

/**
 * What went wrong, fit for a log. Libraries quote addresses and query parameters in their
 * messages, so only their codes are kept.
 */
export function describeFailure(error: unknown): string {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return 'Unknown failure';
  if (cause instanceof ServiceFailure) return cause.message;
  const facts = Object.entries(cause).filter(([key, fact]) => TELLING_FIELDS.includes(key) && fact);
  const name = LOST_CONNECTION.exec(cause.message)?.[0] ?? cause.name;
  return [name, ...facts.map(([, fact]) => String(fact))].join(' ');
}

export function framesOf(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm);
  return frames ?? [];
}
