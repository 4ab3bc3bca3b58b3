import type { Router } from './http/router.ts';
import { importCodes } from '../services/codeImport/importing.ts';
import { decideBatch, listBatches } from '../services/rewards/batches.ts';
import { listRewards, loadReward } from '../services/rewards/catalog.ts';
import { createReward, editReward, setRewardPicture } from '../services/rewards/catalogEditing.ts';

export function rewardAdminRoutes(route: Router): void {
  route.read('GET /admin/rewards', (ctx, { query }) => listRewards(ctx, query, { withArchived: true }));
  route.read('GET /admin/rewards/:id', (ctx, { params }) => loadReward(ctx, params.id));
  route.write('POST /admin/rewards', (ctx, { body }) => createReward(ctx, body));
  route.write('PATCH /admin/rewards/:id', (ctx, { params, body }) => editReward(ctx, params.id, body));
  route.staged('PUT /admin/rewards/:id/picture', (store, { params, body }) =>
    setRewardPicture(store, params.id, body),
  );
  route.staged('POST /admin/rewards/:id/codes', (store, { params, query, body }) =>
    importCodes(store, params.id, body, query),
  );
  route.read('GET /admin/rewards/:id/batches', (ctx, { params, query }) =>
    listBatches(ctx, params.id, query),
  );
  route.write('POST /admin/batches/:id/void', (ctx, { params }) => decideBatch(ctx, params.id, 'voided'));
  route.write('POST /admin/batches/:id/confirm', (ctx, { params }) => decideBatch(ctx, params.id, 'active'));
}
