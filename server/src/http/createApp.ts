import cors from 'cors';
import express from 'express';
import type { Express } from 'express';
import helmet from 'helmet';
import { createAlertsRouter } from '../alerts/alertsRouter.js';
import { createAuthRouter } from '../auth/authRouter.js';
import { createCapRouter } from '../cap/capRouter.js';
import { createHealthRouter } from '../health/healthRouter.js';
import { createKeysRouter } from '../keys/keysRouter.js';
import { createPushRouter } from '../push/pushRouter.js';
import type { ServerContext } from '../ServerContext.js';
import { createErrorHandler } from './errorHandler.js';
import { httpErrors } from './httpErrors.js';
import { createRequestObserver } from './requestObserver.js';
import { createRequestValidation } from './requestValidation.js';

const EXPOSED_HEADERS = ['Date', 'Next-Since', 'Link', 'Retry-After'];

export function createApp(context: ServerContext): Express {
  const { config, logger, addressPolicy } = context;
  const app = express();
  app.set('trust proxy', addressPolicy.isTrustedProxy);
  app.disable('etag');

  app.use(createRequestObserver(context));
  app.use(helmet());
  app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: EXPOSED_HEADERS }));
  app.use((_request, response, next) => {
    // A cached response would hide new alerts, and phones correct their clocks by its Date header.
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Ahead of the rate limit, so that a busy address cannot make a load balancer remove the instance.
  app.use(createHealthRouter(context));

  app.use(async (request, _response, next) => {
    await addressPolicy.countRequest(addressPolicy.getClientAddress(request));
    next();
  });
  app.use(createRequestValidation());

  app.use(createAlertsRouter(context));
  app.use(createKeysRouter(context));
  app.use(createPushRouter(context));
  app.use(createAuthRouter(context));
  app.use(createCapRouter(context));

  app.use(() => {
    throw httpErrors.createRouteNotFoundError();
  });
  app.use(createErrorHandler(logger));
  return app;
}
