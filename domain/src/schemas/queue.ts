import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { dayInput, id, idInput, instant, line, pageOf, pageQuery, searchText } from './fields.ts';
import { redemption } from './rewards.ts';
import { isWebLink } from '../rules/giftCodes.ts';

export const QUEUE_VIEWS = ['pending', 'flagged', 'problems', 'fulfilled', 'rejected'] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

export const REQUEST_FLAGS = [
  'newAccount',
  'manual',
  'late',
  'ownCommunity',
  'paused',
  'noCode',
  'restored',
] as const;
export type RequestFlag = (typeof REQUEST_FLAGS)[number];

export const MAX_BULK = 100;

const queuedRequest = redemption.extend({
  memberName: z.string(),
  memberSince: instant,
  shares: z
    .object({ manual: z.number(), late: z.number(), ownCommunity: z.number() })
    .nullable()
    .describe("Fractions of the account's challenge coins; null if it has earned none"),
  flags: z.array(z.enum(REQUEST_FLAGS)),
  address: z.string().nullable(),
});
export type QueuedRequest = z.infer<typeof queuedRequest>;

export const typedCode = z.object({
  code: line(1, 200).optional(),
  pin: line(1, 50).optional(),
  link: line(1, 2000).refine(isWebLink, 'Enter a web link, starting with https://').optional(),
  expiresOn: dayInput.optional(),
  note: line(1, 300).optional(),
});
export type TypedCode = z.infer<typeof typedCode>;

const reason = line(1, 300);
const ids = z.array(idInput).min(1).max(MAX_BULK);

const bulkResult = z.object({ id, refusal: z.string().nullable().describe('Null where it worked') });
export type BulkResult = z.infer<typeof bulkResult>;

export const queueEndpoints = {
  'GET /admin/redemptions': {
    summary: 'Requests: open ones oldest first, ended ones newest first',
    access: 'admin',
    query: pageQuery.extend({ view: z.enum(QUEUE_VIEWS).default('pending'), q: searchText.optional() }),
    response: pageOf(queuedRequest),
  },
  'POST /admin/redemptions/:id/fulfil': {
    summary: "Send the pool's code, a typed one, or a tracking note",
    access: 'admin',
    body: typedCode,
    response: redemption,
  },
  'POST /admin/redemptions/:id/reject': {
    summary: 'Reject and refund',
    access: 'admin',
    body: z.object({ reason }),
    response: redemption,
  },
  'POST /admin/redemptions/:id/replace': {
    summary: 'Replace a bad code, without a second charge',
    access: 'admin',
    body: typedCode.extend({
      codesSent: z.int().min(0).max(1000).describe('As it was shown, so that a repeat sends no third code'),
    }),
    response: redemption,
  },
  'POST /admin/redemptions/:id/answer': {
    summary: "Close a member's report without a new code",
    access: 'admin',
    body: z.object({ answer: reason }),
    response: redemption,
  },
  'POST /admin/redemptions/bulk': {
    summary: 'Fulfil from the pool, or reject, many requests',
    access: 'admin',
    body: z.discriminatedUnion('action', [
      z.object({ action: z.literal('fulfil'), ids }),
      z.object({ action: z.literal('reject'), ids, reason }),
    ]),
    response: z.object({ results: z.array(bulkResult) }),
  },
} as const satisfies Endpoints;
