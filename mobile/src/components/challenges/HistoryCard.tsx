import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHistory } from '../../hooks/progress/useToday';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { kindLooks } from '../../theme/kinds';
import { accents } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Text } from '../ui/Text';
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
    <Card>
      <View>
        <Text variant="title">{t('challenges.history')}</Text>
        <Text variant="note">{summary}</Text>
      </View>
      {days.some(({ value }) => value > 0) && (
        <Columns
          rows={days.map(({ date, value }) => ({ x: date, value }))}
          series={[{ yKey: 'value', color: accents[kindLooks[challenge.kind].accent].bright }]}
          axis={[days[0], days.at(-1)].map((day) => (day ? formatDay(day.date) : ''))}
          label={summary}
        />
      )}
    </Card>
  );
}
