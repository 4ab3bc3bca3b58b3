import { DAY_MS, earliest, MINUTE_MS, shiftInstant } from '@fitness/domain/rules/days';
import type { TokenPair } from '@fitness/domain/schemas/accounts';
import { and, eq, gt, lte, ne } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { digest, newToken } from '../../core/tokens.ts';
import { param, rowWriter } from '../../db/prepared.ts';
import { quickSelect } from '../../db/quickSelect.ts';
import { tokens, users } from '../../models/accounts.ts';
import type { Caller, Context, MemberContext } from '../context.ts';

const LIFETIME_MS = { access: 30 * MINUTE_MS, refresh: 90 * DAY_MS, reset: DAY_MS };
// A used refresh token works a little longer, in case the reply with its successor was lost.
const ROTATION_GRACE_MS = MINUTE_MS;

type TokenUse = keyof typeof LIFETIME_MS;

const insertToken = rowWriter(tokens);

const liveToken = quickSelect(
  {
    userId: tokens.userId,
    deviceId: tokens.deviceId,
    role: users.role,
    expiresAt: tokens.expiresAt,
  },
  (select) =>
    select
      .from(tokens)
      .innerJoin(users, eq(users.id, tokens.userId))
      .where(
        and(eq(tokens.hash, param('hash')), eq(tokens.use, param('use')), gt(tokens.expiresAt, param('now'))),
      ),
);

function holderOf({ db, now }: Context, token: string, use: TokenUse): Caller & { expiresAt: string } {
  const holder = liveToken(db).get({ hash: digest(token), use, now });
  if (!holder) throw new Problem(401, 'signed_out', 'Sign in to continue.');
  return holder;
}

export function storeToken(
  { db, now }: Context,
  token: string,
  use: TokenUse,
  holder: Omit<Caller, 'role'>,
): string {
  insertToken(db, { ...holder, hash: digest(token), use, expiresAt: shiftInstant(now, LIFETIME_MS[use]) });
  return token;
}

export function issueTokens(ctx: Context, userId: string, deviceId: string = newId()): TokenPair {
  const issue = (use: TokenUse): string => storeToken(ctx, newToken(), use, { userId, deviceId });
  return { userId, accessToken: issue('access'), refreshToken: issue('refresh') };
}

export function resetCodeHolder({ db, now }: Context, code: string): string | undefined {
  return liveToken(db).get({ hash: digest(code), use: 'reset', now })?.userId;
}

export function revokeTokens({ db }: Context, userId: string, exceptDeviceId = ''): void {
  db.delete(tokens)
    .where(and(eq(tokens.userId, userId), ne(tokens.deviceId, exceptDeviceId)))
    .run();
}

export function identifyCaller(ctx: Context, accessToken: string): Caller {
  const { userId, role, deviceId } = holderOf(ctx, accessToken, 'access');
  return { userId, role, deviceId };
}

export function rotateTokens(ctx: Context, refreshToken: string): TokenPair {
  const { userId, deviceId, expiresAt } = holderOf(ctx, refreshToken, 'refresh');
  ctx.db
    .update(tokens)
    .set({ expiresAt: earliest(expiresAt, shiftInstant(ctx.now, ROTATION_GRACE_MS)) })
    .where(eq(tokens.hash, digest(refreshToken)))
    .run();
  return issueTokens(ctx, userId, deviceId);
}

export function signOut({ db, userId, deviceId }: MemberContext): void {
  db.delete(tokens)
    .where(and(eq(tokens.userId, userId), eq(tokens.deviceId, deviceId)))
    .run();
}

export function forgetExpiredTokens({ db, now }: Context): void {
  db.delete(tokens).where(lte(tokens.expiresAt, now)).run();
}
