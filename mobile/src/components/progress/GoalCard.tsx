import { coinsUnderCap, isRunning, termsOn } from '@fitness/domain/rules/completion';
import { phaseOf, termsChangeOf } from '@fitness/domain/rules/dayPlan';
import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import type { ComponentProps, ReactElement } from 'react';

import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { kindLooks } from '../../theme/kinds';
import { accents, colors } from '../../theme/tokens';
import { EndResult } from '../challenges/EndResult';
import { PhasePill } from '../challenges/PhasePill';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { item: TodayItem; today: Today; onPress?: () => void };

function statusOf(
  { challenge, completed, challengeId }: TodayItem,
  today: Today,
): ComponentProps<typeof Pill> {
  if (today.paidChallengeIds.includes(challengeId))
    return { accent: 'green', icon: 'checkmark', label: t('challenges.done') };
  if (completed) return { accent: 'amber', icon: 'time', label: t('challenges.waiting') };
  const coins = coinsUnderCap(termsOn(challenge, today.date).coinReward, today.coinsEarned, today.coinCap);
  return { accent: 'amber', label: `+${t('common.coins', { count: coins })}` };
}

export function GoalCard({ item, today, onPress }: Props): ReactElement {
  const { challenge, value, goal } = item;
  const look = kindLooks[challenge.kind];
  const phase = <PhasePill challenge={challenge} date={today.date} />;
  const phaseName = phaseOf(challenge, today.date).name;
  const isEnding = phaseName === 'endingSoon';
  const isChanged = termsChangeOf(challenge, today.date) !== null;
  return (
    <Card onPress={onPress}>
      <Headline {...look} title={challenge.title} note={challenge.communityName}>
        {isRunning(challenge, today.date) ? <Pill {...statusOf(item, today)} /> : phase}
      </Headline>
      {phaseName === 'ended' && <EndResult id={challenge.id} />}
      {phaseName === 'upcoming' && <Text variant="note">{dailyGoalOf(challenge)}</Text>}
      {isRunning(challenge, today.date) && (
        <>
          <Row spread>
            <Text variant="note" color={colors.text}>
              {t('challenges.progress', { value, goal, counted: challenge.unit })}
            </Text>
            <Text
              variant="label"
              color={accents[look.accent].text}
            >{`${Math.min(100, Math.floor((value * 100) / goal))}%`}</Text>
          </Row>
          <Bar fraction={value / goal} accent={look.accent} label={challenge.title} />
        </>
      )}
      {(isEnding || isChanged) && (
        <Row wrap>
          {isEnding && phase}
          {isChanged && <Pill accent="indigo" icon="create" label={t('choosing.states.changed')} />}
        </Row>
      )}
    </Card>
  );
}
