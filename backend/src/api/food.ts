import type { Router } from './http/router.ts';
import { logFood } from '../services/food/entries.ts';

export function foodRoutes(route: Router): void {
  route.write('POST /food', (ctx, { body }) => logFood(ctx, body));
}
