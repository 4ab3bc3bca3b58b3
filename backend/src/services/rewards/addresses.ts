import { DAY_MS, shiftInstant, type Instant } from '@fitness/domain/rules/days';
import { ADDRESS_KEPT_DAYS } from '@fitness/domain/rules/giftCodes';
import { and, isNotNull, lte } from 'drizzle-orm';

import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';

const erasedBefore = ({ now }: Context): Instant => shiftInstant(now, -ADDRESS_KEPT_DAYS * DAY_MS);

export function readAddress(ctx: Context, { sealedAddress, endedAt }: RedemptionRow): string | null {
  return sealedAddress && (endedAt === null || endedAt > erasedBefore(ctx))
    ? ctx.vault.open(sealedAddress)
    : null;
}

export function eraseOldAddresses(ctx: Context): void {
  ctx.db
    .update(redemptions)
    .set({ sealedAddress: null })
    .where(and(isNotNull(redemptions.sealedAddress), lte(redemptions.endedAt, erasedBefore(ctx))))
    .run();
}
