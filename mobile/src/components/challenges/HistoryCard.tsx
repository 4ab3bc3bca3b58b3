import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { DaysChart } from './DaysChart';
import { useHistory } from '../../hooks/progress/useToday';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { Unloaded } from '../ui/Unloaded';

type Props = { challenge: Challenge };

export function HistoryCard({ challenge }: Props): ReactElement {
  const history = useHistory(challenge.id);
  if (!history.data)
    return (
      <Card>
        <Unloaded query={history} />
      </Card>
    );

  const { days } = history.data;
  const summary = t('challenges.met', { count: days.filter(({ completed }) => completed).length });
  return (
    <DaysChart
      challenge={{ ...challenge, goal: days.at(-1)?.goal ?? challenge.goal }}
      title={t('challenges.history')}
      summary={summary}
      days={days}
    />
  );
}
