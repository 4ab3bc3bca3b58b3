import { MINUTE_MS } from '@fitness/domain/rules/days';
import {
  api,
  type Answer,
  type Body,
  type Params,
  type PublicRoute,
  type Query,
  type Route,
} from '@fitness/domain/schemas/api';
import type { Endpoint } from '@fitness/domain/schemas/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { schemaOf } from './schemas.ts';
import { forbidden } from '../../core/errors.ts';
import { identifyCaller } from '../../services/accounts/tokens.ts';
import {
  actingAs,
  type Caller,
  type Context,
  type MemberContext,
  type Store,
} from '../../services/context.ts';
import type { Runtime } from '../../services/runtime.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type ContextOf<R extends Route> = R extends PublicRoute ? Context : MemberContext;

interface Input<R extends Route> {
  params: Params<R>;
  query: Query<R>;
  body: Body<R>;
}

/** Gives each route of the contract its handler. Access, validation and limits come from the contract. */
export interface Router {
  read<R extends Route>(route: R, handler: (ctx: ContextOf<R>, input: Input<R>) => Answer<R>): void;
  /** The handler is one transaction: if it throws, nothing has changed. */
  write<R extends Route>(route: R, handler: (ctx: ContextOf<R>, input: Input<R>) => Answer<R>): void;
  /** For a handler that waits on something between its reads and writes. */
  staged<R extends Route>(
    route: R,
    handler: (store: Store<ContextOf<R>>, input: Input<R>) => Answer<R> | Promise<Answer<R>>,
  ): void;
}

/** For each route, and each member or signed-out address. */
const REQUESTS_A_MINUTE = { read: 600, write: 300, costly: 30, credentials: 30 };

function authorise(ctx: Context, request: FastifyRequest, access: Endpoint['access']): Caller {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const caller = identifyCaller(ctx, token);
  if (access === 'admin' && caller.role !== 'admin') throw forbidden('Only operators can do that.');
  if (access === 'creator' && caller.role === 'member') throw forbidden('Turn on creator mode first.');
  return caller;
}

export function createRouter(app: FastifyInstance, runtime: Runtime): Router {
  app.decorateRequest('caller', null);

  const staged: Router['staged'] = (route, handler) => {
    const endpoint: Endpoint = api[route];
    const [method = '', url = ''] = route.split(' ');
    const perMinute = REQUESTS_A_MINUTE[endpoint.rate ?? (method === 'GET' ? 'read' : 'write')];
    app.route({
      method,
      url,
      schema: schemaOf(endpoint, url),
      bodyLimit: endpoint.maxBytes,
      config: {
        rateLimit: { max: Math.ceil(perMinute * runtime.settings.RATE_LIMIT_SCALE), timeWindow: MINUTE_MS },
      },
      // Before the body is read, so that a stranger can't make the server take a large one.
      async onRequest(request, reply) {
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
        if (endpoint.access !== 'public')
          request.caller = await runtime.readSoon((ctx) => authorise(ctx, request, endpoint.access));
      },
      async handler(request, reply) {
        // The contract has validated the input and decided whether there is a caller.
        const store = (request.caller ? actingAs(runtime, request.caller) : runtime) as Parameters<
          typeof handler
        >[0];
        const answer = await handler(store, request as unknown as Parameters<typeof handler>[1]);
        if (endpoint.givesFile) reply.type(endpoint.givesFile);
        else if (!endpoint.response) reply.code(204);
        // A public file gets a new address whenever it changes.
        if (endpoint.givesFile && !request.caller) reply.header('cache-control', 'public, max-age=86400');
        return answer;
      },
    });
  };

  return {
    staged,
    read: (route, handler) => staged(route, (store, input) => store.readSoon((ctx) => handler(ctx, input))),
    write: (route, handler) => staged(route, (store, input) => store.write((ctx) => handler(ctx, input))),
  };
}
