import { ERRORS, type ErrorBody, type ErrorCode, type FieldError } from '@jabita/core/errors';

/** A refusal that the caller is told about. Thrown inside a transaction, it rolls that back. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorBody['details'],
    message: string = ERRORS[code][1],
  ) {
    super(message);
    this.status = ERRORS[code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function invalidField(field: string, error: FieldError): ApiError {
  return new ApiError('invalid_input', { fields: { [field]: error } });
}

export function tooLarge(limit: number, unit: 'KB' | 'MB' | 'megapixels' | 'rows'): ApiError {
  return new ApiError('too_large', { limit, unit }, `The limit is ${limit} ${unit}.`);
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new ApiError('not_found');
  return row;
}

/** Another person's things look exactly like things that do not exist. */
export function ownedBy<Row extends { profileId: string | null }>(
  profileId: string,
  row: Row | undefined,
): Row {
  return found(row?.profileId === profileId ? row : undefined);
}
