import type { Day } from '@fitness/domain/rules/days';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { kindLooks } from '../../theme/kinds';
import { accents, colors } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

type Props = { challenge: Challenge; added: boolean; canAdd: boolean; date: Day | undefined };

export function ChallengeCard({ challenge, added, canAdd, date }: Props): ReactElement {
  const { add, remove } = useChallengeActions(challenge);
  const { title, goal, unit, startDate } = challenge;
  return (
    <Card>
      <Headline
        {...kindLooks[challenge.kind]}
        title={title}
        note={t('challenges.daily', { goal, counted: unit })}
      >
        {added && (
          <IconButton
            icon="checkmark"
            label={t('challenges.removeNamed', { title })}
            ink={colors.onColor}
            ground={accents.green.text}
            onPress={remove}
          />
        )}
        {!added && canAdd && <IconButton icon="add" label={t('challenges.add', { title })} onPress={add} />}
      </Headline>
      <Row wrap>
        <Pill accent="indigo" label={t('common.xp', { count: challenge.xpReward })} />
        <Pill accent="amber" label={t('common.coins', { count: challenge.coinReward })} />
        <Pill accent="grey" label={t(`sources.${challenge.source}`)} />
        {date && date < startDate && (
          <Pill accent="grey" label={t('challenges.starts', { date: formatDay(startDate) })} />
        )}
      </Row>
    </Card>
  );
}
