import { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import type { ApiDependencies } from '../api.types';
import { CONTENT_KINDS } from '../contentKinds';
import { HttpError } from '../HttpError';
import { createListCache } from '../lists/createListCache';
import { createRateLimiter } from '../middleware/createRateLimiter';
import { sendList } from './sendList';

// An unescaped "+" in the offset arrives as a space.
const sinceSchema = z
  .string()
  .transform((value) => value.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(z.iso.datetime({ offset: true }));

function parseSince(value: unknown): number {
  const { data, error } = sinceSchema.safeParse(value);
  if (error) {
    throw new HttpError(
      400,
      `Invalid since: expected an ISO 8601 datetime with Z or an offset, received ${JSON.stringify(value)}`,
    );
  }
  return Date.parse(data);
}

export function createListRouter(dependencies: ApiDependencies): Router {
  const router = Router();
  const rateLimiter = createRateLimiter();
  const limitSinceRequests: RequestHandler = (request, response, next) =>
    request.query.since === undefined ? next() : rateLimiter(request, response, next);

  for (const kind of CONTENT_KINDS) {
    const cache = createListCache(kind, dependencies);
    router.get(`/${kind}`, limitSinceRequests, async (request, response) => {
      const { since } = request.query;
      const sinceTime = since === undefined ? null : parseSince(since);
      const snapshot = await cache.getSnapshot();
      const list =
        sinceTime === null ? snapshot.fullList : await snapshot.getChangedList(sinceTime);
      await sendList(request, response, list);
    });
  }
  return router;
}
