import type { Today } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useReview, useSnoozeAdvice } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { accents } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Headline } from '../ui/Headline';
import { Row } from '../ui/Row';

type Props = { today: Today };

export function AdviceCards({ today }: Props): ReactElement[] {
  const { swap } = useChallengeActions();
  const snooze = useSnoozeAdvice();
  return (useReview().data?.advice ?? []).flatMap(({ challengeId, direction, next, ...run }) => {
    const title = today.challenges.find((item) => item.challengeId === challengeId)?.challenge.title;
    if (title === undefined) return [];
    return (
      <Card key={challengeId} style={styles.card}>
        <Headline
          icon={direction === 'up' ? 'trending-up' : 'leaf'}
          accent="green"
          title={t(`choosing.advice.${direction}`)}
          note={t('choosing.advice.run', { ...run, title })}
        />
        <Failure of={snooze} />
        <Row>
          <Button
            look="soft"
            label={t('common.notNow')}
            busy={snooze.isPending}
            onPress={() => snooze.mutate({ params: { challengeId }, body: { snoozeAdvice: true } })}
          />
          <Button grow label={t('choosing.advice.swap', next)} onPress={() => swap(challengeId, next)} />
        </Row>
      </Card>
    );
  });
}

const styles = StyleSheet.create({ card: { backgroundColor: accents.green.tint } });
