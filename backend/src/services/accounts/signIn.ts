import { comparisonKey, placeholderName } from '@fitness/domain/rules/names';
import type { TokenPair } from '@fitness/domain/schemas/accounts';
import type { Body } from '@fitness/domain/schemas/api';

import { clash, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { hashPassword, passwordMatches } from '../../core/passwords.ts';
import { users } from '../../models/accounts.ts';
import type { Context, Store } from '../context.ts';
import { issueTokens } from './tokens.ts';
import { findByEmail } from './users.ts';

export function createAccount(
  ctx: Context,
  account: { email: string; passwordHash: string; timezone: string },
): string {
  if (findByEmail(ctx, account.email))
    throw clash('email_taken', { field: 'email', message: 'That email already has an account.' });
  const id = newId();
  const displayName = placeholderName(id);
  ctx.db
    .insert(users)
    .values({
      ...account,
      id,
      emailKey: comparisonKey(account.email),
      displayName,
      nameKey: displayName,
      createdAt: ctx.now,
    })
    .run();
  return id;
}

export async function signUp(
  store: Store,
  { password, ...account }: Body<'POST /auth/sign-up'>,
): Promise<TokenPair> {
  const passwordHash = await hashPassword(password);
  return store.write((ctx) => issueTokens(ctx, createAccount(ctx, { ...account, passwordHash })));
}

export async function signIn(
  store: Store,
  { email, password }: Body<'POST /auth/sign-in'>,
): Promise<TokenPair> {
  const storedHash = store.read((ctx) => findByEmail(ctx, email))?.passwordHash;
  const matches = await passwordMatches(storedHash, password);
  return store.write((ctx) => {
    // The password may have been changed while it was being checked.
    const user = findByEmail(ctx, email);
    if (!matches || !user || user.passwordHash !== storedHash)
      throw new Problem(401, 'wrong_credentials', 'The email or password is wrong.');
    return issueTokens(ctx, user.id);
  });
}
