import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { day, flagInput, id, instant, pageOf, pageQuery } from './fields.ts';
import {
  CODE_FIELDS,
  DATE_ORDERS,
  MAX_IMPORT_BYTES,
  NO_COLUMN,
  SHELF_LIFE_DAYS,
} from '../rules/giftCodes.ts';

const column = z.coerce.number<number>().int().min(NO_COLUMN).max(1000);
const mapping = z.record(z.enum(CODE_FIELDS), z.number());
export type ColumnMapping = z.infer<typeof mapping>;

const importOptions = z
  .object({
    dryRun: flagInput,
    reuseVoided: flagInput.describe('Take codes that were voided unsent, to repair a wrong import'),
    dateOrder: z.enum(DATE_ORDERS),
    code: column.describe('A column, from 0, or -1 for none. So are the next four.'),
    pin: column,
    link: column,
    expiry: column,
    value: column,
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptions>;

const importReport = z.object({
  imported: z.number().describe('In a dry run, how many would be'),
  duplicates: z.number(),
  voided: z.number().describe('Voided unsent: duplicates, unless `reuseVoided` is set'),
  refused: z.array(z.object({ line: z.number(), reason: z.string() })),
  expiringSoon: z.number().describe(`Imported, but valid for under ${SHELF_LIFE_DAYS} days, so not stock`),
  question: z.enum(['columns', 'dateOrder']).nullable().describe('Nothing is imported until it is answered'),
  columns: z.array(z.string()).describe("Each column's heading, or its first cell masked"),
  mapping,
  sample: z.array(
    z.object({ line: z.number(), masked: z.string(), hasPin: z.boolean(), expiresOn: day.nullable() }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

/** A batch that is voided while held is written off: its codes may have been sent after the backup. */
export const BATCH_STATES = ['loading', 'active', 'held', 'voided', 'writtenOff'] as const;

const batch = z.object({
  id,
  state: z.enum(BATCH_STATES),
  size: z.number(),
  free: z.number().describe('Neither reserved nor sent'),
  reserved: z.number(),
  firstExpiry: day.nullable(),
  createdAt: instant,
});
export type CodeBatch = z.infer<typeof batch>;

export const giftCodeEndpoints = {
  'POST /admin/rewards/:id/codes': {
    summary: 'Import codes from a CSV, TSV, text or xlsx file, all or none',
    access: 'admin',
    takesFile: true,
    maxBytes: MAX_IMPORT_BYTES,
    query: importOptions,
    response: importReport,
  },
  'GET /admin/rewards/:id/batches': {
    summary: "A reward's imports, newest first",
    access: 'admin',
    query: pageQuery,
    response: pageOf(batch),
  },
  'POST /admin/batches/:id/confirm': {
    summary: 'After a restore, confirm that a held batch has sent nothing since the backup',
    access: 'admin',
  },
  'POST /admin/batches/:id/void': { summary: "Void a batch's unsent codes", access: 'admin' },
} as const satisfies Endpoints;
