import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, id, instant, pageOf, pageQuery, paragraph } from './fields.ts';
import { pictureUpload } from './pictures.ts';

export const REPORT_STATUSES = ['new', 'confirmed', 'dismissed'] as const;

export const reportInput = z.object({ text: paragraph(20, 2000) });

const bugReport = z.object({
  id,
  userId: id,
  text: z.string(),
  device: z.string(),
  screenshotUrl: z.string().nullable().describe('For operators only'),
  status: z.enum(REPORT_STATUSES),
  coinsGranted: z.number(),
  createdAt: instant,
});
export type BugReport = z.infer<typeof bugReport>;

const queuedReport = bugReport.extend({ memberName: z.string() });
export type QueuedReport = z.infer<typeof queuedReport>;

export const reportEndpoints = {
  'POST /bug-reports': {
    summary: 'Report a bug',
    rate: 'costly',
    body: reportInput.extend({ clientId, device: paragraph(0, 500) }),
    response: bugReport,
  },
  'PUT /bug-reports/:id/screenshot': { summary: "Attach a screenshot to one's own report", ...pictureUpload },
  'GET /admin/bug-reports': {
    summary: 'New reports, oldest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(queuedReport),
  },
  'GET /admin/bug-reports/:id/screenshot': {
    summary: "A report's screenshot, as a data URL",
    access: 'admin',
    response: z.object({ uri: z.string() }),
  },
  'POST /admin/bug-reports/:id/confirm': {
    summary: 'Confirm a report, which pays once',
    access: 'admin',
    response: bugReport,
  },
  'POST /admin/bug-reports/:id/dismiss': {
    summary: 'Dismiss a report',
    access: 'admin',
    response: bugReport,
  },
} as const satisfies Endpoints;
