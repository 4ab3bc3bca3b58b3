import type { Router } from './http/router.ts';
import { closeSession, listSessions, readSession, scheduleSession } from '../services/live/sessions.ts';

export function liveRoutes(route: Router): void {
  route.read('GET /communities/:id/sessions', (ctx, { params, query }) =>
    listSessions(ctx, params.id, query),
  );
  route.write('POST /communities/:id/sessions', (ctx, { params, body }) =>
    scheduleSession(ctx, params.id, body),
  );
  route.read('GET /sessions/:id', (ctx, { params }) => readSession(ctx, params.id));
  route.write('DELETE /sessions/:id', (ctx, { params }) => closeSession(ctx, params.id));
}
