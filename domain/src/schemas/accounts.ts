import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clockTime, countryInput, day, id, idInput, instant, line, timeZoneInput } from './fields.ts';
import { pictureUpload } from './pictures.ts';
import { KINDS, MAX_INTERESTS } from '../rules/kinds.ts';
import { comparisonKey } from '../rules/names.ts';
import { TIERS } from '../rules/prices.ts';

export const ROLES = ['member', 'creator', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const email = line(1, 254).regex(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  'Enter an email address, such as you@example.com',
);
const password = z.string().max(200, 'Use at most 200 characters');
export const newPassword = password.min(8, 'Use at least 8 characters');

export const signInInput = z.object({ email, password: password.min(1, 'Enter your password') });
export const signUpInput = z.object({ email, password: newPassword, timezone: timeZoneInput });

const currentPassword = password.min(1, 'Enter your password');
export const passwordChange = z.object({ password: currentPassword, newPassword });
export const accountDeletion = z.object({ password: currentPassword });
export const passwordReset = z.object({ email, code: line(1, 40), newPassword });

export const profileInput = z.object({
  displayName: line(3, 20).refine((name) => comparisonKey(name).length >= 3, 'Use at least 3 characters'),
  interests: z
    .array(z.enum(KINDS))
    .max(MAX_INTERESTS, `Choose up to ${MAX_INTERESTS}`)
    .overwrite((kinds) => [...new Set(kinds)]),
  timezone: timeZoneInput,
  country: countryInput.nullable(),
  savingFor: idInput.nullable().describe('The reward to pin as a saving goal'),
  morningReminder: clockTime.nullable(),
  streakReminder: clockTime.nullable().describe('Shown on a day with no completion yet'),
  creatorMode: z.boolean(),
  onboarded: z.literal(true),
  modelNoticeRead: z.literal(true),
});

const tokenPair = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  interests: z.array(z.enum(KINDS)),
  role: z.enum(ROLES),
  tier: z.enum(TIERS),
  xp: z.number(),
  level: z.number(),
  coins: z.number(),
  streakCurrent: z.number(),
  streakBest: z.number(),
  lastStreakDate: day.nullable(),
  timezone: z.string(),
  country: z.string().nullable(),
  morningReminder: z.string().nullable(),
  streakReminder: z.string().nullable(),
  onboarded: z.boolean(),
  modelNoticeRead: z.boolean().describe('The member has been told what is sent to the model'),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const accountEndpoints = {
  'POST /auth/sign-up': {
    summary: 'Create an account',
    access: 'public',
    rate: 'credentials',
    body: signUpInput,
    response: tokenPair,
  },
  'POST /auth/sign-in': {
    summary: 'Sign in on this device',
    access: 'public',
    rate: 'credentials',
    body: signInInput,
    response: tokenPair,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for a new pair',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokenPair,
  },
  'POST /auth/sign-out': { summary: "End this device's sign-in" },
  'POST /auth/reset': {
    summary: "Set a new password with an operator's one-time code",
    access: 'public',
    rate: 'credentials',
    body: passwordReset,
    response: tokenPair,
  },
  'POST /me/password': {
    summary: 'Change the password, which signs other devices out',
    rate: 'credentials',
    body: passwordChange,
  },
  'PUT /me/avatar': { summary: 'Set the profile picture', ...pictureUpload, response: user },
  'DELETE /me': {
    summary: 'Delete the account, at once and for good',
    rate: 'credentials',
    body: accountDeletion,
  },
  'GET /me': { summary: 'The signed-in member', response: user },
  'PATCH /me': { summary: 'Change the profile', body: profileInput.partial(), response: user },
} as const satisfies Endpoints;
