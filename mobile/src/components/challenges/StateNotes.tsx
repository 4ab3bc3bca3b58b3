import { phaseOf, termsChangeOf } from '@fitness/domain/rules/dayPlan';
import type { Day } from '@fitness/domain/rules/days';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EndResult } from './EndResult';
import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { formatDay } from '../../i18n/dates';
import { LapseNote } from '../communities/LapseNote';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { challenge: Challenge; date: Day; lapsed: boolean };

function Ending({ challenge, date }: Omit<Props, 'lapsed'>): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <Text variant="note">{t('choosing.states.endedHelp', { date: formatDay(date) })}</Text>
      <EndResult id={challenge.id} />
      <Button
        look="soft"
        label={t('choosing.states.similar')}
        onPress={() => navigation.navigate('Picker', { kind: challenge.kind })}
      />
    </>
  );
}

/** Says why a challenge isn't simply running, and what can be done about it. */
export function StateNotes({ challenge, date, lapsed }: Props): ReactElement {
  const { communityId: id, communityName: name, priceTier, xpReward, coinReward } = challenge;
  const phase = phaseOf(challenge, date);
  const changedFrom = termsChangeOf(challenge, date);
  if (phase.name === 'ended') return <Ending challenge={challenge} date={phase.date} />;
  return (
    <>
      {phase.name === 'upcoming' && (
        <Text variant="note">{t('choosing.states.upcomingHelp', { date: formatDay(phase.date) })}</Text>
      )}
      {changedFrom && (
        <Notice
          accent="indigo"
          icon="create"
          text={t('choosing.states.changedHelp', {
            date: formatDay(changedFrom),
            goal: dailyGoalOf(challenge),
            xp: t('common.xp', { count: xpReward }),
            coins: t('common.coins', { count: coinReward }),
          })}
        />
      )}
      {lapsed && <LapseNote community={{ id, name, priceTier }} />}
    </>
  );
}
