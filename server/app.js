import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { disableCaching } from './middlewares/disableCaching.js';
import { rejectUnknownRoute, sendError } from './middlewares/handleErrors.js';
import { logRequest } from './middlewares/logRequest.js';
import { router } from './routes/index.js';

export function createApp(dependencies) {
  const { CORS_ORIGIN, TRUSTED_PROXY_COUNT } = dependencies.config;
  const app = express();
  app.locals.dependencies = dependencies;
  app.set('trust proxy', TRUSTED_PROXY_COUNT);
  // Responses are not cacheable, so an ETag would be computed for nothing.
  app.disable('etag');

  app.use(logRequest);
  app.use(helmet());
  if (CORS_ORIGIN) {
    app.use(cors({ origin: CORS_ORIGIN, exposedHeaders: ['Date', 'Retry-After'], maxAge: 3600 }));
  }
  app.use(disableCaching);
  app.use(compression({ threshold: '8kb' }));
  app.use(express.json({ limit: '256kb' }));
  app.use(router);
  app.use(rejectUnknownRoute);
  app.use(sendError);
  return app;
}
