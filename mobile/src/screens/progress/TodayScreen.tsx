import type { TodayItem } from '@fitness/domain/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DayCard } from '../../components/progress/DayCard';
import { GoalCard } from '../../components/progress/GoalCard';
import { PlusMenu } from '../../components/progress/PlusMenu';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { SavingGoal } from '../../components/rewards/SavingGoal';
import { SampleNotice } from '../../components/shell/SampleNotice';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FigureCard } from '../../components/ui/FigureCard';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useToday } from '../../hooks/progress/useToday';
import { useStanding } from '../../hooks/rewards/useRewards';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { query, today } = useToday();
  const profile = useProfile();
  useRefreshOnFocus(query.refetch);
  useRefreshOnFocus(profile.refetch);
  const standing = useStanding().data;
  const user = profile.data;
  if (!today || !user) return <Unloaded query={today ? profile : query} />;

  const browse = (): void => navigation.navigate('Tabs', { screen: 'Communities' });
  const open = (id: string): void => navigation.navigate('Challenge', { id });
  const card = (item: TodayItem): ReactElement => (
    <GoalCard key={item.challengeId} item={item} today={today} onPress={() => open(item.challengeId)} />
  );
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
        {today.challenges.length + today.inactive.length === 0 && (
          <Blank icon="people-outline" title={t('today.empty')} help={t('today.emptyHelp')}>
            <Button label={t('today.browse')} onPress={browse} />
          </Blank>
        )}
        {today.challenges.length > 0 && (
          <Row spread>
            <Text variant="heading">{t('today.heading')}</Text>
            <Text variant="note">{t('today.cap', { earned: today.coinsEarned, cap: today.coinCap })}</Text>
          </Row>
        )}
        {today.challenges.map(card)}
        {today.inactive.length > 0 && <Text variant="heading">{t('today.inactive')}</Text>}
        {today.inactive.map(card)}
        <SampleNotice />
      </Screen>
      <PlusMenu items={today.challenges} onAdd={browse} onLog={open} />
    </>
  );
}
