import { phaseOf } from '@fitness/domain/rules/dayPlan';
import type { Day } from '@fitness/domain/rules/days';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { Pill } from '../ui/Pill';

type Props = { challenge: Challenge; date: Day };

export function PhasePill({ challenge, date }: Props): ReactElement | null {
  const phase = phaseOf(challenge, date);
  if (phase.name === 'running') return null;
  if (phase.name === 'endingSoon')
    return (
      <Pill
        accent="orange"
        icon="hourglass"
        label={t('choosing.states.endingSoon', { count: phase.daysLeft })}
      />
    );
  return (
    <Pill
      accent="grey"
      label={t(phase.name === 'ended' ? 'challenges.ended' : 'challenges.starts', {
        date: formatDay(phase.date),
      })}
    />
  );
}
