import CURRENCIES from 'countries-list/minimal/currencies.numeric.min.json' with { type: 'json' };
import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, countryInput, line, pageOf, pageQuery, paragraph } from './fields.ts';
import { pictureUpload } from './pictures.ts';
import { reward } from './rewards.ts';
import { CATEGORIES, DELIVERIES, REWARD_KINDS } from '../rules/shelves.ts';

const upToAMillion = (min: number): z.ZodInt =>
  z.int().min(min, `Use at least ${min}`).max(1_000_000, 'Use at most 1,000,000');

const details = z
  .object({
    brand: line(0, 60),
    category: z.enum(CATEGORIES),
    faceCents: z.int().min(1, 'Use more than 0').max(1e10, 'That is too large').nullable(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => code in CURRENCIES, "Use a currency's three-letter code, such as USD")
      .nullable(),
    minLevel: z.int().min(1, 'Use at least 1').max(1000, 'Use at most 1,000'),
    countries: z.array(countryInput).max(260),
    terms: paragraph(0, 1000),
    instructions: paragraph(0, 1000),
    arrival: line(0, 80),
  })
  .partial();

export const rewardInput = z.object({
  title: line(3, 60),
  kind: z.enum(REWARD_KINDS),
  coinCost: upToAMillion(1),
  delivery: z.enum(DELIVERIES),
  stock: upToAMillion(0).default(0).describe("For manual delivery; a pool's stock is its codes"),
  ...details.shape,
});

export const rewardAdminEndpoints = {
  'GET /admin/rewards': {
    summary: 'Every reward, archived ones too',
    access: 'admin',
    query: pageQuery,
    response: pageOf(reward),
  },
  'GET /admin/rewards/:id': { summary: 'One reward', access: 'admin', response: reward },
  'POST /admin/rewards': {
    summary: 'Create a reward',
    access: 'admin',
    body: rewardInput.extend({ clientId }),
    response: reward,
  },
  'PATCH /admin/rewards/:id': {
    summary: 'Edit, restock or archive a reward. Past requests stay as they were.',
    access: 'admin',
    body: details
      .extend({
        title: rewardInput.shape.title,
        coinCost: rewardInput.shape.coinCost,
        stock: upToAMillion(0),
        stockWas: upToAMillion(0).describe('Refuses the change if the stock is no longer this'),
        archived: z.boolean(),
      })
      .partial(),
    response: reward,
  },
  'PUT /admin/rewards/:id/picture': {
    summary: "Set a reward's picture",
    access: 'admin',
    ...pictureUpload,
    response: reward,
  },
} as const satisfies Endpoints;
