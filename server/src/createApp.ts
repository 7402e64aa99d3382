import cors from 'cors';
import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { ApiDependencies } from './api.types';
import { createRequestLogger } from './middleware/createRequestLogger';
import {
  ALLOWED_METHODS,
  createErrorHandler,
  rejectUnknownPath,
  rejectWriteMethod,
} from './middleware/errorHandlers';
import { createGeocodeRouter } from './routes/createGeocodeRouter';
import { createHealthRouter } from './routes/createHealthRouter';
import { createListRouter } from './routes/createListRouter';

const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  // The content is public, so a page on any origin may read it.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // These concern HTML documents only.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: ApiDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustProxy);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet(SECURITY_HEADERS));
  app.use(cors({ methods: ALLOWED_METHODS, exposedHeaders: 'ETag', maxAge: 86_400 }));
  app.use(rejectWriteMethod);

  app.use(createListRouter(dependencies));
  app.use(createGeocodeRouter(dependencies));
  app.use(createHealthRouter(dependencies));

  app.use(rejectUnknownPath);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
