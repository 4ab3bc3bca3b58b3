import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DayCard } from '../../components/progress/DayCard';
import { GoalList } from '../../components/progress/GoalList';
import { PlusMenu } from '../../components/progress/PlusMenu';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { SavingGoal } from '../../components/rewards/SavingGoal';
import { SampleNotice } from '../../components/shell/SampleNotice';
import { Card } from '../../components/ui/Card';
import { FigureCard } from '../../components/ui/FigureCard';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useChoosing, useStoredChallenges } from '../../hooks/challenges/useChoosing';
import { useStanding } from '../../hooks/rewards/useRewards';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  // Reading these here stores them for choosing offline.
  const { query, choosing } = useChoosing();
  useStoredChallenges();
  const today = choosing?.today;
  const profile = useProfile();
  useRefreshOnFocus(query.refetch);
  useRefreshOnFocus(profile.refetch);
  const standing = useStanding().data;
  const user = profile.data;
  if (!today || !user) return <Unloaded query={today ? profile : query} />;

  return (
    <>
      <Screen>
        <SyncNotice />
        {query.error && <Notice text={query.error.message} />}
        <DayCard today={today} user={user} />
        <Row>
          <FigureCard icon="flash" accent="indigo" value={user.xp} caption={t('today.xp')} />
          <FigureCard icon="wallet" accent="amber" value={user.coins} caption={t('today.coins')} />
        </Row>
        {standing?.savingFor && (
          <Card>
            <SavingGoal reward={standing.savingFor} standing={{ ...standing, coins: user.coins }} />
          </Card>
        )}
        <GoalList today={today} />
        <SampleNotice />
      </Screen>
      <PlusMenu
        items={today.challenges}
        onAdd={() => navigation.navigate('Picker')}
        onLog={(id) => navigation.navigate('Challenge', { id })}
      />
    </>
  );
}
