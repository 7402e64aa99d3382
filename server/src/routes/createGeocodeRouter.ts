import { Router } from 'express';
import { z } from 'zod';
import type { ApiDependencies } from '../api.types';
import { searchLocation } from '../geocode/searchLocation';
import { HttpError } from '../HttpError';
import { createRateLimiter } from '../middleware/createRateLimiter';

const searchTextSchema = z
  .string('expected exactly one value')
  .max(200, 'expected at most 200 characters')
  .regex(/^\P{Cc}*$/u, 'expected no control characters')
  .trim()
  .min(1, 'expected a town, postal code or address');

export function createGeocodeRouter({ pool, defaultCountryCode }: ApiDependencies): Router {
  return Router().get('/geocode', createRateLimiter(), async (request, response) => {
    const { data: searchText, error } = searchTextSchema.safeParse(request.query.q);
    if (error) {
      throw new HttpError(400, `Invalid q: ${error.issues[0]?.message}`);
    }
    const result = await searchLocation(pool, searchText, defaultCountryCode);
    if (!result) {
      throw new HttpError(404, 'No town, postal code or address matches q');
    }
    // q may be a donor's home address, so no cache may keep it.
    response.set('Cache-Control', 'no-store').json(result);
  });
}
