import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCoinMonths } from '../../hooks/rewards/useRewards';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { accents } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function MonthsCard(): ReactElement | null {
  const query = useCoinMonths();
  useRefreshOnFocus(query.refetch);
  const rows = query.data?.months.map((row) => ({
    ...row,
    x: row.month,
    month: formatDay(`${row.month}-01`, { month: 'short' }),
  }));
  if (!rows?.some(({ earned, spent }) => earned + spent > 0)) return null;

  const summaries = rows.map((row) => t('coins.month', row));
  return (
    <Card>
      <View>
        <Text variant="title">{t('coins.chart')}</Text>
        <Text variant="note">{summaries.at(-1)}</Text>
      </View>
      <Columns
        rows={rows}
        series={[
          { yKey: 'earned', color: accents.amber.bright },
          { yKey: 'spent', color: accents.indigo.bright },
        ]}
        axis={rows.map(({ month }) => month)}
        label={summaries.join('; ')}
      />
      <Row wrap>
        <Pill accent="amber" icon="ellipse" label={t('coins.earned')} />
        <Pill accent="indigo" icon="ellipse" label={t('coins.spent')} />
      </Row>
    </Card>
  );
}
