import * as z from 'zod/mini';

/** Checks each reply against its route's schema, and drops the fields that it does not name. */
export function replyWriter({ schema }: { schema: z.ZodMiniType }): (body: unknown) => string {
  let compiled: z.ZodMiniType | undefined;
  return (body) => JSON.stringify((compiled ??= z.compile(schema)).parse(body));
}
