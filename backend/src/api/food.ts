import type { Router } from './http/router.ts';
import { changeFood, logFood } from '../services/food/entries.ts';
import { estimateFoods } from '../services/food/estimates.ts';
import { findProduct, saveProduct } from '../services/food/products.ts';

export function foodRoutes(route: Router): void {
  route.write('POST /food', (ctx, { body }) => logFood(ctx, body));
  route.write('PUT /food/:clientId', (ctx, { params, body }) => changeFood(ctx, params.clientId, body));
  route.write('DELETE /food/:clientId', (ctx, { params }) =>
    changeFood(ctx, params.clientId, { deleted: true }),
  );
  route.staged('POST /food/estimate', (store, { body }) => estimateFoods(store, body));
  route.read('GET /products/:code', (ctx, { params, query }) =>
    findProduct(ctx, params.code, query.symbology),
  );
  route.write('POST /products', (ctx, { body }) => saveProduct(ctx, body));
}
