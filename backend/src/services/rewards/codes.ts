import type { TypedCode } from '@fitness/domain/schemas/queue';
import type { RevealedCode } from '@fitness/domain/schemas/rewards';
import { eq } from 'drizzle-orm';

import { openCode, sealCode } from '../../core/codeSealing.ts';
import { clash, found, invalid, Problem } from '../../core/errors.ts';
import { giftCodes, NEVER, type GiftCodeRow } from '../../models/giftCodes.ts';
import type { RedemptionRow } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';
import { rewardsOnHold } from './holds.ts';
import { findCode, releaseCode, reserveCode } from './pool.ts';
import { codeDay } from './stock.ts';

function storeTypedCode(ctx: Context, request: RedemptionRow, typed: TypedCode): GiftCodeRow {
  const { code = null, pin = null, link = null, expiresOn = NEVER } = typed;
  if (expiresOn < codeDay(ctx)) throw invalid({ field: 'expiresOn', message: 'That code has expired' });
  releaseCode(ctx, request);
  const [stored] = ctx.db
    .insert(giftCodes)
    .values({
      ...sealCode(ctx.vault, { code, pin, link }),
      rewardId: request.rewardId,
      redemptionId: request.id,
      expiresOn,
    })
    .onConflictDoNothing()
    .returning()
    .all();
  if (!stored) throw clash('duplicate_code', { field: 'code', message: 'That code is already in use.' });
  return stored;
}

function takePooledCode(ctx: Context, request: RedemptionRow): GiftCodeRow {
  if (request.delivery !== 'pool') throw invalid({ field: 'code', message: 'Give a code or a link' });
  if (rewardsOnHold(ctx).some(({ id }) => id === request.rewardId))
    throw new Problem(
      409,
      'codes_on_hold',
      "This reward's codes are on hold after a restore. Confirm or void them first.",
    );
  const code = reserveCode(ctx, request);
  if (!code) throw new Problem(409, 'no_code', 'The pool has no valid code left. Import more, or type one.');
  return code;
}

/** Sends the typed code, or else the pool's, in place of any that was sent before. */
export function sendCode(
  ctx: Context,
  request: RedemptionRow,
  typed: TypedCode,
): Pick<RedemptionRow, 'codesSent' | 'expiresOn'> {
  const isTyped = Boolean(typed.code ?? typed.link);
  if (!isTyped && (typed.pin || typed.expiresOn))
    throw invalid({ field: 'code', message: 'A PIN or an expiry needs its code or link' });
  const earlier = findCode(ctx, request);
  if (earlier?.sentAt)
    ctx.db.update(giftCodes).set({ replacedAt: ctx.now }).where(eq(giftCodes.id, earlier.id)).run();

  const { id, expiresOn } = isTyped ? storeTypedCode(ctx, request, typed) : takePooledCode(ctx, request);
  ctx.db.update(giftCodes).set({ sentAt: ctx.now }).where(eq(giftCodes.id, id)).run();
  return { codesSent: request.codesSent + 1, expiresOn: expiresOn === NEVER ? null : expiresOn };
}

/** A code that is only reserved is "not found". */
export function openSentCode(ctx: Context, request: RedemptionRow): RevealedCode {
  const code = findCode(ctx, request);
  return openCode(ctx.vault, found(code?.sentAt ? code : undefined, 'code').sealed);
}
