import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { Platform } from 'react-native';

export type TabRoutes = { Today: undefined; Communities: undefined; Rewards: undefined; Profile: undefined };

export type RootRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Community: { id: string };
  Challenge: { id: string };
  Admin: undefined;
};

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
      Community: 'communities/:id',
      Challenge: 'challenges/:id',
      Admin: 'admin',
    },
  },
};
