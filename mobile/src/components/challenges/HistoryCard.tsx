import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { useHistory } from '../../hooks/progress/useToday';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { kindLooks } from '../../theme/kinds';
import { accents } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Unloaded } from '../ui/Unloaded';

type Props = { challenge: Challenge };

export function HistoryCard({ challenge }: Props): ReactElement {
  const history = useHistory(challenge.id);
  const [width, setWidth] = useState(0);
  if (!history.data)
    return (
      <Card>
        <Unloaded query={history} />
      </Card>
    );

  const { days } = history.data;
  const summary = t('challenges.met', { count: days.filter(({ completed }) => completed).length });
  const { bright } = accents[kindLooks[challenge.kind].accent];
  return (
    <Card>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Text variant="title">{t('challenges.history')}</Text>
        <Text variant="note">{summary}</Text>
      </View>
      {width > 0 && days.some(({ value }) => value > 0) && (
        <BarChart
          data={days}
          xKey="date"
          series={[{ yKey: 'value', color: bright }]}
          width={width}
          height={130}
          theme="light"
          barRadius={3}
          showXAxisLabels={false}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          accessibilityLabel={summary}
        />
      )}
      <Row spread>
        {[days[0], days.at(-1)].map(
          (day) =>
            day && (
              <Text key={day.date} variant="note">
                {formatDay(day.date)}
              </Text>
            ),
        )}
      </Row>
    </Card>
  );
}
