import { termsOn } from '@fitness/domain/rules/completion';
import { takesManualLogs } from '@fitness/domain/rules/kinds';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HistoryCard } from '../../components/challenges/HistoryCard';
import { LogCard } from '../../components/challenges/LogCard';
import { RemoveButton } from '../../components/challenges/RemoveButton';
import { GoalCard } from '../../components/progress/GoalCard';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Unloaded } from '../../components/ui/Unloaded';
import { useToday } from '../../hooks/progress/useToday';
import { t } from '../../i18n';

type Props = { route: { params: { id: string } } };

export function ChallengeScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { query, today } = useToday();
  if (!today) return <Unloaded query={query} />;

  const toToday = (): void => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  const item = [...today.challenges, ...today.inactive].find(
    ({ challengeId }) => challengeId === route.params.id,
  );
  if (!item) {
    return (
      <Blank icon="list-outline" title={t('challenges.notAdded')}>
        <Button label={t('challenges.toToday')} onPress={toToday} />
      </Blank>
    );
  }

  const { challenge, goal } = item;
  const { xpReward, coinReward } = termsOn(challenge, today.date);
  const isManual = takesManualLogs(challenge.kind);
  return (
    <Screen>
      <SyncNotice />
      <GoalCard item={item} today={today} />
      {isManual && today.challenges.includes(item) && <LogCard challenge={challenge} logs={today.logs} />}
      {!isManual && <Notice accent="grey" icon="information-circle" text={t('challenges.noTracker')} />}
      <HistoryCard challenge={challenge} />
      <Card>
        <Fact label={t('challenges.goal')} value={t('challenges.daily', { goal, counted: challenge.unit })} />
        <Fact label={t('challenges.source')} value={t(`sources.${challenge.source}`)} />
        <Fact
          label={t('challenges.reward')}
          value={`${t('common.xp', { count: xpReward })} · ${t('common.coins', { count: coinReward })}`}
        />
      </Card>
      <RemoveButton challenge={challenge} onRemoved={toToday} />
    </Screen>
  );
}
