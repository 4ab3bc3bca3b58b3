import { valuesFor } from '@fitness/domain/rules/fit';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { ChallengePills } from './ChallengePills';
import { DaysChart } from './DaysChart';
import { StateNotes } from './StateNotes';
import type { Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { describeFit } from '../../i18n/fit';
import { kindLooks } from '../../theme/kinds';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';

type Props = { challenge: Challenge; choosing: Choosing };

export function Preview({ challenge, choosing }: Props): ReactElement {
  const { habits, today } = choosing;
  const values = habits ? valuesFor(challenge, habits) : [];
  return (
    <>
      <Card>
        <Headline {...kindLooks[challenge.kind]} title={challenge.title} note={challenge.communityName} />
        <ChallengePills challenge={challenge} choosing={choosing} />
        <StateNotes challenge={challenge} date={today.date} lapsed={false} />
      </Card>
      {habits && (
        <DaysChart
          challenge={challenge}
          title={t('choosing.preview.chart')}
          summary={describeFit(challenge, habits)}
          days={habits.days.map((date, index) => ({ date, value: values[index] ?? 0 }))}
        />
      )}
    </>
  );
}
