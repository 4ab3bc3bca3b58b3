import type { Router } from './http/router.ts';
import {
  attachScreenshot,
  decideReport,
  fileReport,
  listNewReports,
  readScreenshot,
} from '../services/reports/reports.ts';

export function reportRoutes(route: Router): void {
  route.write('POST /bug-reports', (ctx, { body }) => fileReport(ctx, body));
  route.staged('PUT /bug-reports/:id/screenshot', (store, { params, body }) =>
    attachScreenshot(store, params.id, body),
  );
  route.read('GET /admin/bug-reports', (ctx, { query }) => listNewReports(ctx, query));
  route.read('GET /admin/bug-reports/:id/screenshot', (ctx, { params }) => readScreenshot(ctx, params.id));
  route.write('POST /admin/bug-reports/:id/confirm', (ctx, { params }) =>
    decideReport(ctx, params.id, 'confirmed'),
  );
  route.write('POST /admin/bug-reports/:id/dismiss', (ctx, { params }) =>
    decideReport(ctx, params.id, 'dismissed'),
  );
}
