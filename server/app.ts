import Fastify, { LogController } from 'fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import type { Database } from './db/database';
import { startHousekeeping } from './db/housekeeping';
import { MINUTE_MS, realClock } from './db/time';
import type { Clock } from './db/time';
import type { Api } from './http/api';
import { ApiError } from './http/api-error';
import { sendError } from './http/errors';
import { loggerOptions } from './http/logging';
import type { LoggerSetting } from './http/logging';
import type { Services } from './http/services';
import { closeConnectionsOnShutdown } from './http/shutdown';
import { validatorCompiler } from './http/validation';
import { serveWeb } from './http/web';
import { RecordsCache } from './reads/cache';
import { apiRoutes } from './routes/all';
import type { GoogleRouteOptions } from './routes/google';

export type AppOptions = GoogleRouteOptions & {
  /** The caller closes it, after the application. */
  db: Database;
  now?: Clock;
  /** The folder of the app's web build. Without it, only the API is served. */
  webRoot?: string;
  trustProxy?: FastifyServerOptions['trustProxy'];
  logger?: LoggerSetting;
  /** Runs before any route is added, so that its hooks see every route and come first. */
  prepare?: (app: FastifyInstance) => void;
};

const REQUEST_BYTES = 16 * 1024;

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, now = realClock, webRoot, trustProxy = false, logger = false } = options;
  const app = Fastify({
    logger: loggerOptions(logger),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: REQUEST_BYTES,
    requestTimeout: 10 * MINUTE_MS,
    exposeHeadRoutes: false,
    // Fastify's 503 would not have this API's form. A late request is served and its socket closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
    // Longer than any id, so that the schemas are what refuse one.
    routerOptions: { maxParamLength: 2048 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  closeConnectionsOnShutdown(app);
  options.prepare?.(app);

  const services: Services = { db, now, cache: new RecordsCache(), log: app.log };
  await app.register((api: Api) => apiRoutes(api, services, options));
  if (webRoot) {
    await app.register((web) => serveWeb(web, webRoot));
  } else {
    app.setNotFoundHandler((_request, reply) => reply.send(new ApiError('not_found')));
  }

  app.addHook('onClose', startHousekeeping(services));
  return app;
}
