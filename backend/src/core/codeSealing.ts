import { identityOf } from '@fitness/domain/rules/giftCodes';
import type { RevealedCode } from '@fitness/domain/schemas/rewards';

import type { Vault } from './vault.ts';

export function sealCode(
  vault: Vault,
  { code, pin, link }: RevealedCode,
): { fingerprint: string; sealed: Buffer } {
  return {
    fingerprint: vault.fingerprint(identityOf({ code, link })),
    sealed: vault.seal(JSON.stringify({ code, pin, link })),
  };
}

export function openCode(vault: Vault, sealed: Buffer): RevealedCode {
  return JSON.parse(vault.open(sealed)) as RevealedCode;
}
