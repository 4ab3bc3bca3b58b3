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
  Admin: undefined;
  RewardEditor: Partial<ById>;
  Codes: ById;
  Accounts: undefined;
};

export type RootRoutes = PageRoutes & {
  SignIn: undefined;
  SignUp: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

/** The pages above the tabs. Each is the screen of its name; one under `admin` is for operators only. */
export const PAGES: Record<keyof PageRoutes, { path: string; title: string }> = {
  Community: { path: 'communities/:id', title: t('communities.title') },
  Challenge: { path: 'challenges/:id', title: t('challenges.title') },
  Picker: { path: 'add', title: t('choosing.title') },
  Manage: { path: 'manage', title: t('choosing.manage.title') },
  Tracker: { path: 'track', title: t('tracker.title') },
  PushUps: { path: 'push-ups', title: t('pushUps.title') },
  Food: { path: 'food', title: t('food.title') },
  Permissions: { path: 'permissions', title: t('permissions.title') },
  Reward: { path: 'rewards/:id', title: t('rewards.title') },
  Admin: { path: 'admin', title: t('admin.title') },
  RewardEditor: { path: 'admin/reward/:id?', title: t('admin.catalog.editor') },
  Codes: { path: 'admin/codes/:id', title: t('admin.codes.title') },
  Accounts: { path: 'admin/accounts', title: t('admin.control.accounts') },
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
      Onboarding: 'welcome',
      Tabs: {
        screens: { Today: 'today', Communities: 'communities', Rewards: 'rewards', Profile: 'profile' },
      },
      ...Object.fromEntries(PAGE_NAMES.map((name) => [name, PAGES[name].path])),
    },
  },
};
