import type { Router } from './http/router.ts';
import {
  answerReport,
  decideMany,
  fulfilRequest,
  rejectRequest,
  replaceCode,
} from '../services/rewards/decisions.ts';
import { listQueue } from '../services/rewards/queue.ts';

export function queueRoutes(route: Router): void {
  route.read('GET /admin/redemptions', (ctx, { query }) => listQueue(ctx, query));
  route.write('POST /admin/redemptions/:id/fulfil', (ctx, { params, body }) =>
    fulfilRequest(ctx, params.id, body),
  );
  route.write('POST /admin/redemptions/:id/reject', (ctx, { params, body }) =>
    rejectRequest(ctx, params.id, body.reason),
  );
  route.write('POST /admin/redemptions/:id/replace', (ctx, { params, body }) =>
    replaceCode(ctx, params.id, body),
  );
  route.write('POST /admin/redemptions/:id/answer', (ctx, { params, body }) =>
    answerReport(ctx, params.id, body.answer),
  );
  route.write('POST /admin/redemptions/bulk', (ctx, { body }) => ({ results: decideMany(ctx, body) }));
}
