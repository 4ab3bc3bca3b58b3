import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { eq } from 'drizzle-orm';

import { listRewards } from './catalog.ts';
import { codeDay } from './stock.ts';
import type { Db } from '../../db/connection.ts';
import { prepared } from '../../db/prepared.ts';
import { counters } from '../../models/progress.ts';
import type { Context } from '../context.ts';

const MOST_PAGES = 100;

// Triggers raise it with every change to a reward or its stock.
const changes = prepared((db) =>
  db.select({ count: counters.value }).from(counters).where(eq(counters.name, 'catalog')).prepare(),
);
const caches = new WeakMap<Db, { edition: string; pages: Map<string, Page<Reward>> }>();

/** Every member sees the same catalog, so a page is read once for each change, and for each day as codes age. */
export function readCatalog(ctx: Context, { cursor = '' }: Query<'GET /rewards'>): Page<Reward> {
  const edition = `${changes(ctx.db).get()?.count} ${codeDay(ctx)}`;
  let cache = caches.get(ctx.db);
  if (cache?.edition !== edition || cache.pages.size >= MOST_PAGES)
    caches.set(ctx.db, (cache = { edition, pages: new Map() }));
  const page = cache.pages.get(cursor) ?? Object.freeze(listRewards(ctx, { cursor }));
  cache.pages.set(cursor, page);
  return page;
}
