import { FIELD_PROBLEMS, type FieldError, type FieldErrors } from './errors';

/** The part of a zod issue that says what is wrong. */
export interface Issue {
  code: string;
  message: string;
  path: readonly PropertyKey[];
  origin?: string;
  minimum?: number | bigint;
  maximum?: number | bigint;
  keys?: readonly string[];
}

function describe(issue: Issue): FieldError {
  const named = FIELD_PROBLEMS.find((problem) => problem === issue.message);
  if (named) return { code: named };

  const isText = issue.origin === 'string';
  if (issue.code === 'too_big') {
    return { code: isText ? 'too_long' : 'too_big', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    return { code: isText ? 'too_short' : 'too_small', limit: Number(issue.minimum) };
  }
  return { code: issue.keys ? 'unknown_field' : 'invalid' };
}

/** The first problem of each field, the same in a form and in the API's refusal. */
export function fieldErrorsOf(issues: readonly Issue[]): FieldErrors {
  const errors = issues.flatMap((issue) => {
    const paths = issue.keys?.map((key) => [...issue.path, key]) ?? [issue.path];
    return paths.map((path) => [path.join('.') || 'body', describe(issue)] as const);
  });
  return Object.fromEntries(errors.reverse());
}
