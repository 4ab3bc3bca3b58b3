import { withData } from './withData.ts';
import { audit } from '../services/audit/audit.ts';

const OFFENDERS_SHOWN = 10;

export async function printAudit(): Promise<void> {
  for (const { rule, offenders } of await withData((runtime) => runtime.read(audit))) {
    console.log(offenders.length === 0 ? `ok    ${rule}` : `FAIL  ${rule} (${offenders.length})`);
    for (const offender of offenders.slice(0, OFFENDERS_SHOWN)) console.log(`        ${offender}`);
    if (offenders.length > 0) process.exitCode = 1;
  }
}
