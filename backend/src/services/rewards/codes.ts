import type { RevealedCode } from '@fitness/domain/schemas/rewards';
import { eq } from 'drizzle-orm';

import { clash, found } from '../../core/errors.ts';
import { giftCodes } from '../../models/giftCodes.ts';
import type { RedemptionRow } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';

export function sendTypedCode({ db, vault }: Context, redemption: RedemptionRow, code: string): void {
  const secret: RevealedCode = { code, pin: null, link: null };
  const { changes } = db
    .insert(giftCodes)
    .values({
      rewardId: redemption.rewardId,
      redemptionId: redemption.id,
      fingerprint: vault.fingerprint(code),
      sealed: vault.seal(JSON.stringify(secret)),
    })
    .onConflictDoNothing()
    .run();
  if (changes === 0)
    throw clash('duplicate_code', { field: 'code', message: 'That code is already in use.' });
}

export function openSentCode({ db, vault }: Context, redemptionId: string): RevealedCode {
  const { sealed } = found(
    db.select().from(giftCodes).where(eq(giftCodes.redemptionId, redemptionId)).get(),
    'code',
  );
  return JSON.parse(vault.open(sealed)) as RevealedCode;
}
