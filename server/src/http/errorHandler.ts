import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors.js';
import { HttpError, httpErrors } from './httpErrors.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function toHttpError(error: unknown): HttpError {
    if (error instanceof HttpError) return error;
    if (isDatabaseUnavailable(error)) {
      logger.warn({ error }, 'The database is unavailable');
      return httpErrors.createUnavailableError();
    }
    logger.error({ error }, 'Unexpected error');
    return httpErrors.createInternalError();
  }

  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, headers, message } = toHttpError(error);
    // json() would keep a content type that the route set before it failed.
    response.status(status).set(headers).type('json').json({ message });
  };
}
