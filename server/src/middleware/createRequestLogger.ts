import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no query string, header or client address, because they can reveal where a donor is. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const message = response.writableFinished ? 'Request completed' : 'Request aborted';
      logger.info({ method, path, statusCode: response.statusCode, durationMs }, message);
    });
    next();
  };
}
