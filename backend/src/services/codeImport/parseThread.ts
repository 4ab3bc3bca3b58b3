import { parentPort, workerData } from 'node:worker_threads';

import type { Day } from '@fitness/domain/rules/days';
import { mask } from '@fitness/domain/rules/giftCodes';
import type { ImportReport } from '@fitness/domain/schemas/giftCodes';

import { parseCodeFile, type ParsedFile, type ParseJob } from './parsing.ts';
import { sealCode } from '../../core/codeSealing.ts';
import { Problem } from '../../core/errors.ts';
import { createVault } from '../../core/vault.ts';

export type ThreadJob = ParseJob & { masterKey: Uint8Array };

/** Sealed bytes travel as base64: 50,000 strings cross between threads far faster than as many buffers. */
export type SealedCode = [fingerprint: string, sealed: string, expiresOn: Day | null];

export type SealedFile = Omit<ParsedFile, 'accepted'> &
  Pick<ImportReport, 'sample'> & { codes: SealedCode[] };

export type ThreadReply = { file: SealedFile } | { problem: ConstructorParameters<typeof Problem> };

const SAMPLE_SIZE = 5;

async function parseAndSeal(job: ThreadJob): Promise<SealedFile> {
  const vault = createVault(job.masterKey);
  const { accepted, ...file } = await parseCodeFile(job);
  return {
    ...file,
    codes: accepted.map(({ secret, expiresOn }) => {
      const { fingerprint, sealed } = sealCode(vault, secret);
      return [fingerprint, sealed.toString('base64'), expiresOn];
    }),
    sample: accepted.slice(0, SAMPLE_SIZE).map(({ line, secret: { code, pin, link }, expiresOn }) => ({
      line,
      masked: mask(code ?? link ?? ''),
      hasPin: pin !== null,
      expiresOn,
    })),
  };
}

const reply = await parseAndSeal(workerData as ThreadJob).then(
  (file): ThreadReply => ({ file }),
  (error: unknown): ThreadReply => {
    if (!(error instanceof Problem)) throw error;
    return { problem: [error.status, error.code, error.message] };
  },
);
parentPort?.postMessage(reply);
