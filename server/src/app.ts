import express, { type Express, type Request } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import type { AppContext } from './context.js';
import { handleError } from './http/errorHandler.js';
import { HttpError } from './http/errors.js';
import { serializeError } from './logger.js';
import { ROUTES } from './routes.js';

/** Headers hold tokens and a query string can hold an address, so neither is logged. */
const LOG_SERIALIZERS = {
  req: (request: Request) => ({ id: request.id, method: request.method, path: request.url.split('?')[0] }),
  res: (response: express.Response) => ({ status: response.statusCode }),
  err: serializeError,
};

export function createApp(context: AppContext): Express {
  const app = express();
  const trustProxy = context.settings.TRUST_PROXY;
  if (trustProxy) app.set('trust proxy', /^\d+$/.test(trustProxy) ? Number(trustProxy) : trustProxy);
  app.disable('etag');

  app.use(pinoHttp({ logger: context.logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }));
  app.use(
    helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], sandbox: [] } } }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const { contract, handleRequest } of ROUTES) {
    const expressPath = contract.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[contract.method](expressPath, (request, response) => handleRequest(context, request, response));
  }
  app.use(() => {
    throw new HttpError(404, 'not_found', 'No such route');
  });
  app.use(handleError);
  return app;
}
