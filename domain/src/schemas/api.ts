import type { z } from 'zod';

import { accountEndpoints } from './accounts.ts';
import { activityEndpoints } from './activities.ts';
import { billingEndpoints } from './billing.ts';
import { challengeEndpoints } from './challenges.ts';
import { coachEndpoints } from './coach.ts';
import { coinEndpoints } from './coins.ts';
import { communityEndpoints } from './communities.ts';
import { foodEndpoints } from './food.ts';
import { giftCodeEndpoints } from './giftCodes.ts';
import { leaderboardEndpoints } from './leaderboard.ts';
import { liveEndpoints } from './live.ts';
import { pickEndpoints } from './picks.ts';
import { pictureEndpoints } from './pictures.ts';
import { programmeEndpoints } from './programme.ts';
import { progressEndpoints } from './progress.ts';
import { queueEndpoints } from './queue.ts';
import { reportEndpoints } from './reports.ts';
import { rewardAdminEndpoints } from './rewardAdmin.ts';
import { rewardEndpoints } from './rewards.ts';
import { serviceEndpoints } from './service.ts';

/** The whole API. The server validates with it; the app imports only its types. */
export const api = {
  ...accountEndpoints,
  ...activityEndpoints,
  ...billingEndpoints,
  ...challengeEndpoints,
  ...coachEndpoints,
  ...coinEndpoints,
  ...leaderboardEndpoints,
  ...liveEndpoints,
  ...reportEndpoints,
  ...communityEndpoints,
  ...foodEndpoints,
  ...pickEndpoints,
  ...pictureEndpoints,
  ...programmeEndpoints,
  ...queueEndpoints,
  ...giftCodeEndpoints,
  ...progressEndpoints,
  ...rewardAdminEndpoints,
  ...rewardEndpoints,
  ...serviceEndpoints,
};

type Api = typeof api;
export type Route = keyof Api;
export type PublicRoute = { [R in Route]: Api[R] extends { access: 'public' } ? R : never }[Route];

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type Params<R extends Route> = Record<ParamNames<R>, string>;
export type Query<R extends Route> = Api[R] extends { query: infer Schema } ? z.output<Schema> : undefined;
export type Body<R extends Route> = Api[R] extends { body: infer Schema }
  ? z.output<Schema>
  : Api[R] extends { takesFile: true }
    ? Uint8Array
    : undefined;
export type Answer<R extends Route> = Api[R] extends { response: infer Schema }
  ? z.output<Schema>
  : Api[R] extends { givesFile: string }
    ? Uint8Array
    : void;

type Part<Name extends string, Value> = object extends Value
  ? Partial<Record<Name, Value>>
  : Record<Name, Value>;

/** What a caller sends: only the parts that the route has. */
export type Sent<R extends Route> = Part<'params', Params<R>> &
  (Api[R] extends { query: infer Schema } ? Part<'query', z.input<Schema>> : unknown) &
  (Api[R] extends { body: infer Schema } ? Part<'body', z.input<Schema>> : unknown) &
  (Api[R] extends { takesFile: true } ? { body: Uint8Array } : unknown);

export type SentArguments<R extends Route> = object extends Sent<R> ? [sent?: Sent<R>] : [sent: Sent<R>];
