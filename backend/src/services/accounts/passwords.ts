import { randomBytes } from 'node:crypto';

import type { TokenPair } from '@fitness/domain/schemas/accounts';
import type { Body } from '@fitness/domain/schemas/api';
import { eq } from 'drizzle-orm';

import { found, Problem } from '../../core/errors.ts';
import { hashPassword, passwordMatches } from '../../core/passwords.ts';
import { users } from '../../models/accounts.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import { issueTokens, resetCodeHolder, revokeTokens, signOut, storeToken } from './tokens.ts';
import { findByEmail, loadUser } from './users.ts';

const RESET_CODE_BYTES = 8;
const RESET_DEVICE = 'reset';

const bareCode = (code: string): string => code.toUpperCase().replace(/[^0-9A-Z]/g, '');

function setPassword(ctx: Context, userId: string, passwordHash: string, keptDeviceId?: string): void {
  ctx.db.update(users).set({ passwordHash }).where(eq(users.id, userId)).run();
  revokeTokens(ctx, userId, keptDeviceId);
}

/** Not a 401, which would tell the app that its sign-in has ended. */
export async function requirePassword(store: Store<MemberContext>, password: string): Promise<void> {
  const { passwordHash } = store.read((ctx) => loadUser(ctx, ctx.userId));
  if (await passwordMatches(passwordHash, password)) return;
  const message = 'The password is wrong.';
  throw new Problem(403, 'wrong_credentials', message, { errors: [{ field: 'password', message }] });
}

export async function changePassword(
  store: Store<MemberContext>,
  { password, newPassword }: Body<'POST /me/password'>,
): Promise<void> {
  await requirePassword(store, password);
  const passwordHash = await hashPassword(newPassword);
  await store.write((ctx) => setPassword(ctx, loadUser(ctx, ctx.userId).id, passwordHash, ctx.deviceId));
}

/** It replaces any earlier code. */
export function issueResetCode(ctx: Context, email: string): string {
  const holder = { userId: found(findByEmail(ctx, email), 'account').id, deviceId: RESET_DEVICE };
  signOut({ ...ctx, ...holder, role: 'member' });
  const code = storeToken(ctx, bareCode(randomBytes(RESET_CODE_BYTES).toString('hex')), 'reset', holder);
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

export async function resetPassword(
  store: Store,
  { email, code, newPassword }: Body<'POST /auth/reset'>,
): Promise<TokenPair> {
  const passwordHash = await hashPassword(newPassword);
  return store.write((ctx) => {
    const userId = resetCodeHolder(ctx, bareCode(code));
    if (!userId || userId !== findByEmail(ctx, email)?.id)
      throw new Problem(403, 'wrong_code', 'The email or code is wrong, or the code has expired.');
    setPassword(ctx, userId, passwordHash);
    return issueTokens(ctx, userId);
  });
}
