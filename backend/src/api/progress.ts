import type { Router } from './http/router.ts';
import { readHistory } from '../services/progress/history.ts';
import { logProgress, undoLog } from '../services/progress/logging.ts';
import { readToday } from '../services/progress/today.ts';

export function progressRoutes(route: Router): void {
  route.read('GET /today', readToday);
  route.write('POST /progress', (ctx, { body }) => logProgress(ctx, body));
  route.write('DELETE /progress/:clientId', (ctx, { params }) => undoLog(ctx, params.clientId));
  route.read('GET /me/challenges/:challengeId/history', (ctx, { params }) => ({
    days: readHistory(ctx, params.challengeId),
  }));
}
