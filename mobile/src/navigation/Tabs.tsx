import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon';
import { t } from '../i18n';
import type { TabRoutes } from './routes';
import { titleBar } from './titleBar';
import { ProfileScreen } from '../screens/accounts/ProfileScreen';
import { CommunitiesScreen } from '../screens/communities/CommunitiesScreen';
import { TodayScreen } from '../screens/progress/TodayScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { colors, space } from '../theme/tokens';

type Props = { first: keyof TabRoutes };

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Today: 'home', Communities: 'people', Rewards: 'gift', Profile: 'person' } as const;

export function Tabs({ first }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={first}
      backBehavior="history"
      screenOptions={({ route: { name } }) => ({
        ...titleBar,
        title: t(`tabs.${name}`),
        tabBarStyle: { height: 62 + bottom, paddingTop: space.xs },
        tabBarLabelStyle: { fontSize: 11, fontFamily: 'System' },
        tabBarInactiveTintColor: colors.muted,
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Communities" component={CommunitiesScreen} />
      <Tab.Screen name="Rewards" component={RewardsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
