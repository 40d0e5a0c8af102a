import { fieldErrorsOf } from '@jabita/core/field-errors';
import type * as z from 'zod/mini';
import { ApiError } from './api-error';

/** For input that a route's own schema cannot check, such as a multipart field. */
export function validate<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new ApiError('invalid_input', { fields: fieldErrorsOf(parsed.error.issues) });
}
