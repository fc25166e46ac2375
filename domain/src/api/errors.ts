import type { FieldErrors } from '../schema/entity.ts';

export const STATUS_BY_ERROR_CODE = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  overbooked: 409,
  duplicate: 409,
  not_won: 409,
  already_checked_in: 409,
  resync: 410,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

/** An error whose `message` is a sentence for the user. Other errors' messages are never shown. */
export class UserFacingError extends Error {}

/** A refusal that the server sends and the app receives. */
export class ApiError extends UserFacingError {
  readonly code: ErrorCode;
  readonly fields: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }
}

/** Creates an error whose message also appears beside one field. */
export function createFieldError(code: ErrorCode, fieldName: string, message: string): ApiError {
  return new ApiError(code, message, { [fieldName]: message });
}

function toFieldLabel(fieldName: string): string {
  return fieldName.replace(/Id$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function createValidationError(fields: FieldErrors): ApiError {
  const sentences = Object.entries(fields).map(
    ([fieldName, message]) => `Check the ${toFieldLabel(fieldName)}. ${message}`,
  );
  return new ApiError('invalid', sentences.slice(0, 3).join(' '), fields);
}
