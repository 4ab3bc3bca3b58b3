import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FoodDay } from '../../components/food/FoodDay';
import { DayOverview } from '../../components/progress/DayOverview';
import { PlusMenu } from '../../components/progress/PlusMenu';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Failure';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useRecording } from '../../hooks/activities/useRecording';
import { useChoosing, useStoredChallenges } from '../../hooks/challenges/useChoosing';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';

const VIEWS = ['challenges', 'food'] as const;
export type TodayView = (typeof VIEWS)[number];

type Props = { route: { params?: { view?: TodayView } } };

export function TodayScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  // Reading these here stores them for choosing offline.
  const { query, choosing } = useChoosing();
  useStoredChallenges();
  const profile = useProfile();
  const isRecording = useRecording() !== null;
  useRefreshOnFocus(query.refetch);
  useRefreshOnFocus(profile.refetch);
  const pull = usePullToRefresh(() => Promise.all([query.refetch(), profile.refetch()]));
  if (!choosing || !profile.data) return <Unloaded query={choosing ? profile : query} />;

  const { today } = choosing;
  const view = route.params?.view ?? 'challenges';
  return (
    <>
      <Screen pull={pull}>
        <Segments
          values={VIEWS}
          value={view}
          labelOf={(value) => t(`food.views.${value}`)}
          onChange={(value) => navigation.navigate('Tabs', { screen: 'Today', params: { view: value } })}
        />
        <SyncNotice />
        <Failure of={query} />
        {isRecording && <Button label={t('tracker.backTo')} onPress={() => navigation.navigate('Tracker')} />}
        {view === 'food' ? (
          <FoodDay foods={today.foods} />
        ) : (
          <DayOverview today={today} user={profile.data} />
        )}
      </Screen>
      <PlusMenu items={today.challenges} />
    </>
  );
}
