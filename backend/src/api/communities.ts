import type { Router } from './http/router.ts';
import { listCommunities, listJoined, listOwn, readCommunity } from '../services/communities/directory.ts';
import { createCommunity, editCommunity, setCover } from '../services/communities/editing.ts';
import { readCommunityFigures } from '../services/communities/figures.ts';
import { joinCommunity, leaveCommunity } from '../services/communities/membership.ts';

export function communityRoutes(route: Router): void {
  route.read('GET /communities', (ctx, { query }) => listCommunities(ctx, query));
  route.read('GET /me/communities', (ctx, { query }) => listJoined(ctx, query));
  route.read('GET /communities/:id', (ctx, { params }) => readCommunity(ctx, params.id));
  route.write('POST /communities', (ctx, { body }) => readCommunity(ctx, createCommunity(ctx, body)));
  route.write('PATCH /communities/:id', (ctx, { params, body }) => editCommunity(ctx, params.id, body));
  route.staged('PUT /communities/:id/cover', (store, { params, body }) => setCover(store, params.id, body));
  route.staged('GET /communities/:id/figures', (store, { params }) => readCommunityFigures(store, params.id));
  route.read('GET /me/own-communities', (ctx, { query }) => listOwn(ctx, query));
  route.write('PUT /communities/:id/membership', (ctx, { params }) => {
    joinCommunity(ctx, params.id);
    return readCommunity(ctx, params.id);
  });
  route.write('DELETE /communities/:id/membership', (ctx, { params }) => {
    leaveCommunity(ctx, params.id);
    return readCommunity(ctx, params.id);
  });
}
