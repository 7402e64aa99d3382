import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../durations';
import { HttpError } from '../HttpError';

// Mobile carriers put many phones behind one address.
const REQUESTS_PER_MINUTE = 300;

export function createRateLimiter(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: REQUESTS_PER_MINUTE,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // This check would print a malformed client address to the console.
    validate: { ip: false },
    handler: (_request, _response, next) =>
      next(new HttpError(429, `Rate limit of ${REQUESTS_PER_MINUTE} requests a minute exceeded`)),
  });
}
