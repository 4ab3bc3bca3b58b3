import type { User } from '@fitness/domain/schemas/accounts';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { t } from '../i18n';
import { linking, type RootRoutes } from './routes';
import { Tabs } from './Tabs';
import { titleBar } from './titleBar';
import { OnboardingScreen } from '../screens/accounts/OnboardingScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { ChallengeScreen } from '../screens/challenges/ChallengeScreen';
import { CommunityScreen } from '../screens/communities/CommunityScreen';
import { AdminScreen } from '../screens/rewards/AdminScreen';
import { colors } from '../theme/tokens';

type Props = { user: User | null };

const Stack = createStackNavigator<RootRoutes>();
type StackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how useNavigation learns the routes
  interface RootNavigator extends StackType {}
}

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page, border: colors.line },
};

/** Registers only the screens that the sign-in state and the role allow. */
export function RootStack({ user }: Props): ReactElement {
  const [isNewcomer] = useState(user?.onboarded === false);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => options?.title ?? t('common.appName') }}
    >
      <StatusBar style={user?.onboarded ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{
          ...titleBar,
          cardStyle: { flex: 1 },
          headerBackButtonDisplayMode: 'minimal',
          headerBackAccessibilityLabel: t('common.back'),
        }}
      >
        {!user && (
          <Stack.Group screenOptions={{ headerShown: false }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignInScreen} />
          </Stack.Group>
        )}
        {user?.onboarded === false && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ headerShown: false }} />
        )}
        {user?.onboarded && (
          <>
            <Stack.Screen name="Tabs" options={{ headerShown: false }}>
              {() => <Tabs first={isNewcomer ? 'Communities' : 'Today'} />}
            </Stack.Screen>
            <Stack.Screen
              name="Community"
              component={CommunityScreen}
              options={{ title: t('communities.title') }}
            />
            <Stack.Screen
              name="Challenge"
              component={ChallengeScreen}
              options={{ title: t('challenges.title') }}
            />
            {user.role === 'admin' && (
              <Stack.Screen name="Admin" component={AdminScreen} options={{ title: t('admin.title') }} />
            )}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
