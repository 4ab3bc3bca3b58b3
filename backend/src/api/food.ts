import { logFood } from '../services/food/entries.ts';
import type { Router } from './http/router.ts';

export function foodRoutes(route: Router): void {
route.write('POST /food', (ctx, { body }) => logFood(ctx, body));
}
