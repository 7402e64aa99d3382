import { Router } from 'express';
import type { ApiDependencies } from '../api.types';
import { formatErrorMessage } from '../formatErrorMessage';
import { selectSourceStatuses } from '../queries/content';

export function createHealthRouter({ pool, logger }: ApiDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      response.json({ database: 'ok', sources: await selectSourceStatuses(pool) });
    } catch (error) {
      logger.warn(formatErrorMessage(error));
      response.status(503).json({ database: 'unavailable', error: 'The database is unavailable' });
    }
  });
}
