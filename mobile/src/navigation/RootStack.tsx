import type { User } from '@fitness/domain/schemas/accounts';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { IconButton } from '../components/ui/IconButton';
import { t } from '../i18n';
import { screenNamed } from './loadScreen';
import { linking, PAGE_NAMES, PAGES, type RootRoutes } from './routes';
import { framed } from './ScreenFrame';
import { Tabs } from './Tabs';
import { titleBar } from './titleBar';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { useReducedMotion } from '../theme/motion';
import { colors, COLUMN_WIDTH, DESK_WIDTH } from '../theme/tokens';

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

const column = (maxWidth: number): ViewStyle => ({
  flex: 1,
  width: '100%',
  maxWidth,
  marginHorizontal: 'auto',
});

/** Registers only the screens that the sign-in state and the role allow. */
export function RootStack({ user }: Props): ReactElement {
  const still = useReducedMotion();
  const [isNewcomer] = useState(user?.onboarded === false);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => options?.title ?? t('common.appName') }}
    >
      <StatusBar style={user?.onboarded ? 'light' : 'dark'} />
      <Stack.Navigator
        screenLayout={framed}
        screenOptions={{
          ...titleBar,
          cardStyle: column(COLUMN_WIDTH),
          ...(still && { animation: 'none' }),
          headerLeft: ({ onPress }) => (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              ink={colors.onColor}
              ground={colors.brand}
              onPress={onPress}
            />
          ),
        }}
      >
        {!user && (
          <Stack.Group screenOptions={{ headerShown: false }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignInScreen} />
            <Stack.Screen
              name="Reset"
              component={screenNamed('ResetScreen')}
              options={{ headerShown: true, title: t('settings.password.reset') }}
            />
          </Stack.Group>
        )}
        {user?.onboarded === false && (
          <Stack.Screen
            name="Onboarding"
            component={screenNamed('OnboardingScreen')}
            options={{ headerShown: false }}
          />
        )}
        {user?.onboarded && (
          <>
            <Stack.Screen name="Tabs" options={{ headerShown: false }}>
              {() => <Tabs first={isNewcomer ? 'Communities' : 'Today'} />}
            </Stack.Screen>
            {PAGE_NAMES.filter((name) => user.role === 'admin' || !PAGES[name].path.startsWith('admin')).map(
              (name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screenNamed(`${name}Screen`) as ComponentType}
                  options={{
                    title: PAGES[name].title,
                    ...(PAGES[name].wide && { cardStyle: column(DESK_WIDTH) }),
                  }}
                />
              ),
            )}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
