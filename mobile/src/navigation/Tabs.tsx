import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon';
import { PRESS_AT_ONCE } from '../components/ui/Tappable';
import { useWalletBadge } from '../hooks/rewards/useRewards';
import { t } from '../i18n';
import { screenNamed } from './loadScreen';
import type { TabRoutes } from './routes';
import { framed } from './ScreenFrame';
import { titleBar } from './titleBar';
import { TodayScreen } from '../screens/progress/TodayScreen';
import { colors, space } from '../theme/tokens';

type Props = { first: keyof TabRoutes };

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = {
  Today: 'home',
  Communities: 'people',
  Rewards: 'gift',
  Coach: 'chatbubble-ellipses',
  Profile: 'person',
} as const;

export function Tabs({ first }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const changedRequests = useWalletBadge();

  return (
    <Tab.Navigator
      screenLayout={framed}
      initialRouteName={first}
      backBehavior="history"
      screenOptions={({ route: { name } }) => ({
        ...titleBar,
        title: t(`tabs.${name}`),
        tabBarStyle: { height: 62 + bottom, paddingTop: space.xs },
        tabBarLabelStyle: { fontSize: 11, fontFamily: 'System' },
        tabBarButton: (props) => <PlatformPressable {...props} {...PRESS_AT_ONCE} pressOpacity={0.6} />,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.muted,
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Communities" component={screenNamed('CommunitiesScreen')} />
      <Tab.Screen
        name="Rewards"
        component={screenNamed('RewardsScreen')}
        options={{
          tabBarBadge: changedRequests || undefined,
          tabBarBadgeStyle: { backgroundColor: colors.danger },
        }}
      />
      <Tab.Screen name="Coach" component={screenNamed('CoachScreen')} />
      <Tab.Screen name="Profile" component={screenNamed('ProfileScreen')} />
    </Tab.Navigator>
  );
}
