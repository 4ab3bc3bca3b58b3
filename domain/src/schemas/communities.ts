import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, instant, line, pageOf, pageQuery, paragraph, searchText } from './fields.ts';
import { pictureUpload } from './pictures.ts';
import { KINDS } from '../rules/kinds.ts';
import { PRICE_TIERS } from '../rules/prices.ts';

export const MEMBERSHIP_STATUSES = ['active', 'lapsed', 'left'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const communityInput = z.object({
  name: line(3, 40),
  description: paragraph(0, 500),
  priceTier: z.enum(PRICE_TIERS),
});

export const community = z.object({
  id,
  creatorId: id,
  creatorName: z.string(),
  name: z.string(),
  description: z.string(),
  coverUrl: z.string().nullable(),
  priceTier: z.enum(PRICE_TIERS),
  memberCount: z.number(),
  coinsStopped: z.boolean(),
  hidden: z.boolean(),
  kinds: z.array(z.enum(KINDS)).describe('The kinds of its challenges'),
  membership: z.enum(MEMBERSHIP_STATUSES).nullable(),
  paidUntil: instant.nullable().describe("The end of the member's paid time, while it lasts"),
  createdAt: instant,
});
export type Community = z.infer<typeof community>;

const communityFigures = z.object({
  members: z.number(),
  active: z.number().describe('People who made progress in the last 7 days'),
  days: z.array(z.object({ date: day, active: z.number() })),
  revenueCents: z.number().describe('From recorded purchases, which are simulated'),
});
export type CommunityFigures = z.infer<typeof communityFigures>;

export const communityEndpoints = {
  'GET /communities': {
    summary: 'Browse or search communities',
    query: pageQuery.extend({ q: searchText.optional() }),
    response: pageOf(community),
  },
  'GET /me/communities': {
    summary: 'Joined and lapsed communities',
    query: pageQuery,
    response: pageOf(community),
  },
  'GET /communities/:id': { summary: 'One community', response: community },
  'POST /communities': {
    summary: 'Create a community',
    access: 'creator',
    rate: 'costly',
    body: communityInput.extend({ clientId }),
    response: community,
  },
  'PATCH /communities/:id': {
    summary: "Edit one's own community. A new price applies to new members.",
    access: 'creator',
    body: communityInput.partial(),
    response: community,
  },
  'PUT /communities/:id/cover': {
    summary: 'Set the cover image',
    access: 'creator',
    ...pictureUpload,
    response: community,
  },
  'GET /communities/:id/figures': {
    summary: "One's own community's members and revenue",
    access: 'creator',
    rate: 'costly',
    response: communityFigures,
  },
  'GET /me/own-communities': {
    summary: 'The communities that one has created',
    query: pageQuery,
    response: pageOf(community),
  },
  'PUT /communities/:id/membership': { summary: 'Join', response: community },
  'DELETE /communities/:id/membership': {
    summary: 'Leave, which removes its challenges from Today',
    response: community,
  },
} as const satisfies Endpoints;
