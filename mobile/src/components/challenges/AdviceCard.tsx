import type { Today } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useReview, useSnoozeAdvice } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { accents, colors } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Headline } from '../ui/Headline';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { today: Today };

/** One step at a time: the next shows once this one is taken or put off. */
export function AdviceCard({ today }: Props): ReactElement | null {
  const { swap } = useChallengeActions();
  const snooze = useSnoozeAdvice();
  const titles = new Map(today.challenges.map(({ challenge }) => [challenge.id, challenge.title]));
  const advice = useReview().data?.advice.find(
    (step) => titles.has(step.challengeId) && !titles.has(step.next.id),
  );
  if (!advice) return null;
  const { challengeId, direction, next, ...run } = advice;

  return (
    <Card style={styles.card}>
      <Headline
        icon={direction === 'up' ? 'trending-up' : 'leaf'}
        accent="green"
        title={t(`choosing.advice.${direction}`)}
        note={t('choosing.advice.run', { ...run, title: titles.get(challengeId) ?? '' })}
      />
      <Text variant="note" color={colors.text}>
        {t('choosing.advice.next', { goal: dailyGoalOf(next), name: next.communityName })}
      </Text>
      <Failure of={snooze} />
      <Row>
        <Button
          once
          look="soft"
          label={t('common.notNow')}
          busy={snooze.isPending}
          onPress={() => snooze.mutate({ params: { challengeId }, body: { snoozeAdvice: true } })}
        />
        <Button once grow label={t('choosing.advice.swap', next)} onPress={() => swap(challengeId, next)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: accents.green.tint } });
