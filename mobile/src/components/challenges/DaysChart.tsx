import type { Day } from '@fitness/domain/rules/days';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { kindLooks } from '../../theme/kinds';
import { accents } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Text } from '../ui/Text';

type Props = { challenge: Challenge; title: string; summary: string; days: { date: Day; value: number }[] };

export function DaysChart({ challenge, title, summary, days }: Props): ReactElement {
  return (
    <Card>
      <View>
        <Text variant="title">{title}</Text>
        <Text variant="note">{summary}</Text>
      </View>
      {days.some(({ value }) => value > 0) && (
        <Columns
          rows={days.map(({ date, value }) => ({ x: date, value }))}
          series={[{ yKey: 'value', color: accents[kindLooks[challenge.kind].accent].bright }]}
          goal={challenge.goal}
          axis={[days[0], days.at(-1)].map((day) => (day ? formatDay(day.date) : ''))}
          label={`${summary}. ${t('choosing.preview.goalLine')}`}
        />
      )}
    </Card>
  );
}
