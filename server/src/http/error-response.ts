import { ApiError, type ErrorBody, STATUS_BY_ERROR_CODE } from '@crm/domain/api/errors';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from '../database/database.ts';
import { RateLimitError } from './rate-limit-error.ts';
import type { HttpContext } from './route.ts';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(
      'unavailable',
      'The server cannot reach its database. Try again in a moment.',
    );
  }
  return new ApiError('internal', 'Something went wrong on the server. Try again in a moment.');
}

/** Logs an unexpected error, sets the error's headers, and returns what the caller may be told. */
export function reportError(http: HttpContext, error: unknown, logger: Logger): ApiError {
  if (!(error instanceof ApiError)) {
    // The route pattern is logged instead of the URL, which may hold a signature.
    logger.error({ err: error, method: http.req.method, route: routePath(http) }, 'Request failed');
  }
  if (error instanceof RateLimitError) http.header('Retry-After', String(error.retryAfterSeconds));
  return toApiError(error);
}

export function sendError(http: HttpContext, error: unknown, logger: Logger): Response {
  const { code, message, fields } = reportError(http, error, logger);
  const body: ErrorBody = { error: { code, message, fields } };
  return http.json(body, STATUS_BY_ERROR_CODE[code]);
}
