import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@fitness/domain/rules/days';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { Problem } from '../core/errors.ts';
import type { Runtime } from '../services/runtime.ts';
import { sendProblem } from './http/problems.ts';
import { RateCounts } from './http/rateCounts.ts';
import { createRouter } from './http/router.ts';
import { enforceSchemas } from './http/schemas.ts';
import { webApp } from './http/webApp.ts';
import { SUBJECT_ROUTES } from './routes.ts';
import { serviceRoutes } from './service.ts';

export interface AppOptions {
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
  sampleData?: boolean;
  logger?: FastifyServerOptions['logger'];
}

export async function buildApp(
  runtime: Runtime,
  { webRoot, sampleData = false, logger }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    logger,
    bodyLimit: 64_000,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: runtime.settings.TRUST_PROXY,
    frameworkErrors: sendProblem,
  });
  enforceSchemas(app);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(new Problem(404, 'not_found', 'There is no such route.'), request, reply),
  );

  await app.register(rateLimit, {
    global: false,
    store: RateCounts,
    keyGenerator: (request) => request.caller?.userId ?? normalizeIP(request.ip),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fitness Challenge Community', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const router = createRouter(app, runtime);
  serviceRoutes(router, { sampleData });
  for (const addRoutes of SUBJECT_ROUTES) addRoutes(router);
  if (runtime.settings.LIVE_BETA)
    await app.register((await import('./http/liveSockets.ts')).liveSockets, { runtime });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  if (webRoot) {
    await app.register(webApp, { prefix: '/app', root: webRoot });
    for (const url of ['/', '/app'])
      app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  }
  return app;
}
