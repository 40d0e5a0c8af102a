import { codeOf, rootCause } from '../http/failures';

/** A failure in the library's own words, for the operator's terminal and never for the log. */
export function reasonFor(error: unknown): string {
  const cause = rootCause(error);
  return (cause instanceof Error && cause.message) || codeOf(cause) || String(cause);
}
