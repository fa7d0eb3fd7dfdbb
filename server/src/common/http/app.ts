import { promisify } from 'node:util';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import type { ServerModule } from '../serverModule';
import type { StopService } from '../shutdown';
import { createErrorHandler } from './errorHandler';
import { createRequestLogger } from './requestLogger';

/** Exceeds the usual 60 s of a proxy, which would otherwise reuse a connection while it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replaceAll(/\{(\w+)\}/g, ':$1');
}

export function createApp(context: ServerContext, modules: ServerModule[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const { operations, createRouter } of modules) {
    if (createRouter) app.use(createRouter(context));
    for (const { method, path, serveRequest } of operations) {
      app[method](convertToExpressPath(path), (request, response) =>
        serveRequest(context, request, response)
      );
    }
  }

  app.use((request) => {
    throw new HttpError(404, 'not_found', `No operation matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}

export function startHttpServer(context: ServerContext, modules: ServerModule[]): StopService {
  const server = createApp(context, modules).listen(context.config.PORT, context.config.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.once('listening', () => context.logger.info({ address: server.address() }, 'Listening'));
  return promisify(server.close.bind(server));
}
