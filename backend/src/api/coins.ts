import type { Router } from './http/router.ts';
import { listLedger, readCoinMonths } from '../services/coins/statement.ts';

export function coinRoutes(route: Router): void {
  route.read('GET /me/ledger', (ctx, { query }) => listLedger(ctx, query));
  route.read('GET /me/ledger/months', (ctx) => ({ months: readCoinMonths(ctx) }));
}
