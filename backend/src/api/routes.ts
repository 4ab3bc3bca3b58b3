import { accountRoutes } from './accounts.ts';
import { activityRoutes } from './activities.ts';
import { billingRoutes } from './billing.ts';
import { challengeRoutes } from './challenges.ts';
import { coinRoutes } from './coins.ts';
import { communityRoutes } from './communities.ts';
import { foodRoutes } from './food.ts';
import type { Router } from './http/router.ts';
import { pickRoutes } from './picks.ts';
import { pictureRoutes } from './pictures.ts';
import { programmeRoutes } from './programme.ts';
import { progressRoutes } from './progress.ts';
import { queueRoutes } from './queue.ts';
import { rewardAdminRoutes } from './rewardAdmin.ts';
import { rewardRoutes } from './rewards.ts';

export const SUBJECT_ROUTES: ((route: Router) => void)[] = [
  accountRoutes,
  activityRoutes,
  billingRoutes,
  challengeRoutes,
  coinRoutes,
  communityRoutes,
  foodRoutes,
  pickRoutes,
  pictureRoutes,
  programmeRoutes,
  progressRoutes,
  queueRoutes,
  rewardAdminRoutes,
  rewardRoutes,
];
