import { RENEWED_TOKEN_HEADER } from '@divit/domain/account/signIn';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Backend } from './backend';
import { answerWithRefusal, refuseUnknownRoute } from './middleware/refusals';
import { logRequests } from './middleware/requestLog';
import { apiRoutes } from './routes/index';
import { mountRoutes } from './routes/mount';
import { describeApi } from './routes/openApi';
import { mountPages } from './routes/pages.routes';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function buildHttpApp(backend: Backend): Express {
  const { settings, log } = backend;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);

  app.use(
    logRequests(log),
    helmet(),
    cors({
      origin: settings.BROWSER_ORIGINS,
      exposedHeaders: [RENEWED_TOKEN_HEADER],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
    // The highest of zlib's fast levels.
    compression({ level: 3 }),
    (_request, response, next) => {
      // A phone's HTTP cache would keep pupils' records after sign-out.
      response.set('cache-control', 'no-store');
      next();
    },
  );

  let description: object | undefined;
  app.get('/api/openapi.json', (_request, response) => {
    response.json((description ??= describeApi(apiRoutes, settings.PUBLIC_URL)));
  });
  app.use('/api', mountRoutes(backend, apiRoutes));
  app.use(mountPages(backend), refuseUnknownRoute, answerWithRefusal(log));
  return app;
}
