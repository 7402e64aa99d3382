import type { ErrorRequestHandler, NextFunction, Request, Response } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailableError, isMissingTableError } from '../database/databaseErrors';
import { formatErrorMessage } from '../formatErrorMessage';
import { HttpError } from '../HttpError';

export const ALLOWED_METHODS = ['GET', 'HEAD'];

export function rejectWriteMethod(request: Request, response: Response, next: NextFunction): void {
  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', '));
    throw new HttpError(405, `Method ${request.method} is not allowed: the API is read-only`);
  }
  next();
}

export function rejectUnknownPath(): never {
  throw new HttpError(404, 'Unknown path: expected /events, /news, /info, /geocode or /health');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    response.set('Cache-Control', 'no-store');
    if (error instanceof HttpError) {
      response.status(error.statusCode).json({ error: error.message });
    } else if (isDatabaseUnavailableError(error) || isMissingTableError(error)) {
      logger.warn(formatErrorMessage(error));
      response.status(503).json({ error: 'The database is unavailable' });
    } else {
      // Only the stack is logged: other properties of a database error can hold query parameters.
      logger.error({ stack: error?.stack }, 'Request failed');
      response.status(500).json({ error: 'Internal server error' });
    }
  };
}
