import { once } from 'node:events';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import type { ImportOptions, ImportReport } from '@fitness/domain/schemas/giftCodes';
import { eq, sql } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { param, prepared } from '../../db/prepared.ts';
import { codeBatches, giftCodes, NEVER } from '../../models/giftCodes.ts';
import type { RewardRow } from '../../models/rewards.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import type { SealedCode, SealedFile, ThreadJob, ThreadReply } from './parseThread.ts';
import { loadReward } from '../rewards/catalog.ts';
import { reserveForWaiting } from '../rewards/pool.ts';
import { codeDay, freshFrom } from '../rewards/stock.ts';
import { recordAction } from '../rewards/trail.ts';

const CHUNK_CODES = 1000;
const PARSE_TIMEOUT_MS = 30_000;

const knownCode = prepared((db) =>
  db
    .select({ isVoided: sql`state = 'voided' and redemption_id is null`.mapWith(Boolean) })
    .from(giftCodes)
    .leftJoin(codeBatches, eq(codeBatches.id, giftCodes.batchId))
    .where(eq(giftCodes.fingerprint, param('fingerprint')))
    .prepare(),
);

const insertCode = prepared((db) =>
  db
    .insert(giftCodes)
    .values({
      rewardId: param('rewardId'),
      batchId: param('batchId'),
      fingerprint: param('fingerprint'),
      sealed: param('sealed'),
      expiresOn: param('expiresOn'),
    })
    .onConflictDoNothing()
    .prepare(),
);

async function parseOffThread(job: ThreadJob): Promise<SealedFile> {
  const worker = new Worker(new URL('parseWorker.js', import.meta.url), {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 6 },
  });
  const [reply] = (await once(worker, 'message', { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) })
    .catch((error: NodeJS.ErrnoException) => {
      const overran = error.code === 'ABORT_ERR' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw overran
        ? new Problem(413, 'too_large', 'This file has too many cells to read. Split it.')
        : error;
    })
    .finally(() => void worker.terminate())) as [ThreadReply];
  if ('problem' in reply) throw new Problem(...reply.problem);
  return reply.file;
}

/** Keeps the codes that `keep` accepts, letting other requests in between chunks. */
async function filterInChunks(
  codes: SealedCode[],
  keep: (chunk: SealedCode[]) => SealedCode[] | Promise<SealedCode[]>,
): Promise<SealedCode[]> {
  const kept: SealedCode[] = [];
  for (let start = 0; start < codes.length; start += CHUNK_CODES) {
    kept.push(...(await keep(codes.slice(start, start + CHUNK_CODES))));
    await yieldTurn();
  }
  return kept;
}

/** Removes what a failed import left, so that its codes don't pass for duplicates. */
async function discardUnfinished(store: Store): Promise<void> {
  const loading = eq(codeBatches.state, 'loading');
  for (const { id } of store.read(({ db }) => db.select().from(codeBatches).where(loading).all())) {
    const someCodes = sql`delete from gift_codes where id in (
      select id from gift_codes where batch_id = ${id} and redemption_id is null limit ${CHUNK_CODES})`;
    while ((await store.write(({ db }) => db.run(someCodes))).changes > 0);
    await store.write(({ db }) => db.delete(codeBatches).where(eq(codeBatches.id, id)).run());
  }
}

function forgetVoided({ db }: Context, fingerprint: string): void {
  db.run(sql`update code_lots set free = free - 1
    where (batch_id, expires_on) = (select batch_id, expires_on from gift_codes where fingerprint = ${fingerprint})`);
  db.delete(giftCodes).where(eq(giftCodes.fingerprint, fingerprint)).run();
}

async function loadBatch(
  store: Store<MemberContext>,
  reward: RewardRow,
  codes: SealedCode[],
  voided: Set<string>,
): Promise<SealedCode[]> {
  const [rewardId, batchId] = [reward.id, newId()];
  await store.write(({ db, now }) =>
    db.insert(codeBatches).values({ id: batchId, rewardId, state: 'loading', createdAt: now }).run(),
  );
  const stored = await filterInChunks(codes, (chunk) =>
    store.write((ctx) =>
      chunk.filter(([fingerprint, sealed, expiresOn]) => {
        if (voided.has(fingerprint)) forgetVoided(ctx, fingerprint);
        const code = {
          rewardId,
          batchId,
          fingerprint,
          sealed: Buffer.from(sealed, 'base64'),
          expiresOn: expiresOn ?? NEVER,
        };
        return insertCode(ctx.db).run(code).changes > 0;
      }),
    ),
  );
  await store.write((ctx) => {
    ctx.db.run(sql`insert into code_lots (batch_id, expires_on, size, free)
      select batch_id, expires_on, count(*), count(*) from gift_codes
      where batch_id = ${batchId} and redemption_id is null group by expires_on`);
    ctx.db.update(codeBatches).set({ state: 'active' }).where(eq(codeBatches.id, batchId)).run();
    reserveForWaiting(ctx);
    recordAction(ctx, 'imported', { subject: reward.title, detail: stored.length.toLocaleString('en') });
  });
  return stored;
}

async function runImport(
  store: Store<MemberContext>,
  rewardId: string,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const { reward, today, fresh, masterKey } = store.read((ctx) => ({
    reward: loadReward(ctx, rewardId),
    today: codeDay(ctx),
    fresh: freshFrom(ctx),
    masterKey: ctx.vault.masterKey,
  }));
  if (reward.delivery !== 'pool')
    throw new Problem(409, 'not_a_pool', 'Only a reward with a pool takes imported codes.');

  const { codes, ...file } = await parseOffThread({ bytes, options, today, reward, masterKey });
  await discardUnfinished(store);
  const [seen, voided] = [new Set<string>(), new Set<string>()];
  const unknown = await filterInChunks(codes, (chunk) =>
    store.read(({ db }) =>
      chunk.filter(([fingerprint]) => {
        if (seen.has(fingerprint)) return false;
        seen.add(fingerprint);
        const known = knownCode(db).get({ fingerprint });
        if (known?.isVoided) voided.add(fingerprint);
        return !known || (known.isVoided && options.reuseVoided);
      }),
    ),
  );
  const imported =
    options.dryRun || unknown.length === 0 ? unknown : await loadBatch(store, reward, unknown, voided);
  return {
    ...file,
    imported: imported.length,
    duplicates: codes.length - imported.length,
    voided: voided.size,
    expiringSoon: imported.filter(([, , expiresOn]) => expiresOn !== null && expiresOn < fresh).length,
  };
}

let lastImport: Promise<unknown> = Promise.resolve();

/** Imports take turns, which bounds their memory and means that any batch still loading was abandoned. */
export function importCodes(...request: Parameters<typeof runImport>): Promise<ImportReport> {
  const report = lastImport.then(() => runImport(...request));
  lastImport = report.catch(() => undefined);
  return report;
}
