import type { Router } from './http/router.ts';
import { localMember } from '../services/accounts/users.ts';
import { readHabits } from '../services/progress/habits.ts';
import { readHistory } from '../services/progress/history.ts';
import { readLeaderboard } from '../services/progress/leaderboard.ts';
import { logProgress, undoLog } from '../services/progress/logging.ts';
import { readToday } from '../services/progress/today.ts';

export function progressRoutes(route: Router): void {
  route.read('GET /today', readToday);
  route.read('GET /leaderboard', (ctx, { query }) => readLeaderboard(ctx, query));
  route.read('GET /me/habits', (ctx) => readHabits(ctx, localMember(ctx)));
  route.write('POST /progress', (ctx, { body }) => logProgress(ctx, body));
  route.write('DELETE /progress/:clientId', (ctx, { params }) => undoLog(ctx, params.clientId));
  route.read('GET /me/challenges/:challengeId/history', (ctx, { params }) => ({
    days: readHistory(ctx, params.challengeId),
  }));
}
