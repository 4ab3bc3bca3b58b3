import type { Router } from './http/router.ts';
import { saveActivity } from '../services/activities/saving.ts';

export function activityRoutes(route: Router): void {
  route.write('POST /activities', (ctx, { body }) => saveActivity(ctx, body));
}
