import { eq } from 'drizzle-orm';

import { found } from '../../core/errors.ts';
import { users } from '../../models/accounts.ts';
import type { Context } from '../context.ts';
import { findByEmail } from './users.ts';

export function grantOperator(ctx: Context, email: string): void {
  const { id } = found(findByEmail(ctx, email), 'account');
  ctx.db.update(users).set({ role: 'admin' }).where(eq(users.id, id)).run();
}
