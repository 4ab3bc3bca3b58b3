import type { Kind } from '@fitness/domain/rules/kinds';
import type { GpsType } from '@fitness/domain/rules/route';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { Platform } from 'react-native';

import { t } from '../i18n';
import type { TodayView } from '../screens/progress/TodayScreen';
import type { RewardsView } from '../screens/rewards/RewardsScreen';

type ById = { id: string };

export type TabRoutes = {
  Today: { view?: TodayView } | undefined;
  Communities: undefined;
  Rewards: { view?: RewardsView } | undefined;
  Coach: undefined;
  Profile: undefined;
};

type PageRoutes = {
  Community: ById;
  Challenge: ById;
  Picker: { communityId?: string; kind?: Kind; starter?: 'yes' } | undefined;
  Manage: undefined;
  Tracker: { type?: GpsType } | undefined;
  PushUps: undefined;
  Food: { clientId?: string } | undefined;
  Permissions: undefined;
  Reward: ById;
  Leaderboard: ById;
  Live: ById;
  EditProfile: undefined;
  Password: undefined;
  Privacy: undefined;
  BugReport: undefined;
  Paywall: undefined;
  Subscriptions: undefined;
  Creator: undefined;
  Studio: ById;
  CommunityEditor: Partial<ById>;
  ChallengeEditor: { communityId: string; id?: string };
  Admin: undefined;
  RewardEditor: Partial<ById>;
  Codes: ById;
  Accounts: undefined;
};

export type RootRoutes = PageRoutes & {
  SignIn: undefined;
  SignUp: undefined;
  Reset: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

/** The pages above the tabs. Each is the screen of its name; one under `admin` is for operators only. */
export const PAGES: Record<keyof PageRoutes, { path: string; title: string; wide?: true }> = {
  Community: { path: 'communities/:id', title: t('communities.title') },
  Challenge: { path: 'challenges/:id', title: t('challenges.title') },
  Picker: { path: 'add', title: t('choosing.title') },
  Manage: { path: 'manage', title: t('choosing.manage.title') },
  Tracker: { path: 'track', title: t('tracker.title') },
  PushUps: { path: 'push-ups', title: t('pushUps.title') },
  Food: { path: 'food', title: t('food.title') },
  Permissions: { path: 'permissions', title: t('permissions.title') },
  Reward: { path: 'rewards/:id', title: t('rewards.title') },
  Leaderboard: { path: 'communities/:id/leaderboard', title: t('leaderboard.title') },
  Live: { path: 'live/:id', title: t('live.title') },
  EditProfile: { path: 'edit-profile', title: t('settings.editProfile') },
  Password: { path: 'password', title: t('settings.password.title') },
  Privacy: { path: 'privacy', title: t('settings.privacy.title') },
  BugReport: { path: 'report', title: t('reports.title') },
  Paywall: { path: 'plans', title: t('billing.plans') },
  Subscriptions: { path: 'subscriptions', title: t('billing.subscriptions') },
  Creator: { path: 'creator', title: t('creator.title') },
  Studio: { path: 'creator/studio/:id', title: t('creator.title') },
  CommunityEditor: { path: 'creator/community/:id?', title: t('communities.title') },
  ChallengeEditor: { path: 'creator/challenge/:communityId/:id?', title: t('creator.editor') },
  Admin: { path: 'admin', title: t('admin.title'), wide: true },
  RewardEditor: { path: 'admin/reward/:id?', title: t('admin.catalog.editor') },
  Codes: { path: 'admin/codes/:id', title: t('admin.codes.title'), wide: true },
  Accounts: { path: 'admin/accounts', title: t('admin.control.accounts'), wide: true },
};

export const PAGE_NAMES = Object.keys(PAGES) as (keyof PageRoutes)[];

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['fitnesscommunity://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Reset: 'reset',
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Today: 'today',
          Communities: 'communities',
          Rewards: 'rewards',
          Coach: 'coach',
          Profile: 'profile',
        },
      },
      ...Object.fromEntries(PAGE_NAMES.map((name) => [name, PAGES[name].path])),
    },
  },
};
