import type { Router } from './http/router.ts';
import { askCoach, listThread, readQuota } from '../services/coach/thread.ts';

export function coachRoutes(route: Router): void {
  route.staged('POST /coach', (store, { body }) => askCoach(store, body));
  route.read('GET /coach', (ctx, { query }) => listThread(ctx, query));
  route.read('GET /coach/quota', readQuota);
}
