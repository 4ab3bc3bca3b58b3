import { accountRoutes } from './accounts.ts';
import { activityRoutes } from './activities.ts';
import { billingRoutes } from './billing.ts';
import { challengeRoutes } from './challenges.ts';
import { coachRoutes } from './coach.ts';
import { coinRoutes } from './coins.ts';
import { communityRoutes } from './communities.ts';
import { foodRoutes } from './food.ts';
import type { Router } from './http/router.ts';
import { liveRoutes } from './live.ts';
import { pickRoutes } from './picks.ts';
import { pictureRoutes } from './pictures.ts';
import { programmeRoutes } from './programme.ts';
import { progressRoutes } from './progress.ts';
import { queueRoutes } from './queue.ts';
import { reportRoutes } from './reports.ts';
import { rewardAdminRoutes } from './rewardAdmin.ts';
import { rewardRoutes } from './rewards.ts';

export const SUBJECT_ROUTES: ((route: Router) => void)[] = [
  accountRoutes,
  activityRoutes,
  billingRoutes,
  challengeRoutes,
  coachRoutes,
  coinRoutes,
  communityRoutes,
  foodRoutes,
  liveRoutes,
  pickRoutes,
  pictureRoutes,
  programmeRoutes,
  progressRoutes,
  queueRoutes,
  reportRoutes,
  rewardAdminRoutes,
  rewardRoutes,
];
