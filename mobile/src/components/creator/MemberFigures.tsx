import { weekdayOf } from '@fitness/domain/rules/days';
import { PRICE_CURRENCY } from '@fitness/domain/rules/prices';
import type { ReactElement } from 'react';

import { useCommunityFigures } from '../../hooks/creator/useCreator';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { formatWeekday } from '../../i18n/dates';
import { formatMoney } from '../../i18n/money';
import { accents } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Fact } from '../ui/Fact';
import { Unloaded } from '../ui/Unloaded';

type Props = { communityId: string };

export function MemberFigures({ communityId }: Props): ReactElement {
  const query = useCommunityFigures(communityId);
  useRefreshOnFocus(query.refetch);
  if (!query.data) return <Unloaded query={query} />;
  const { members, active, revenueCents, days } = query.data;
  return (
    <Card>
      <Fact label={t('creator.members')} value={members.toLocaleString()} />
      <Fact label={t('creator.revenue')} value={formatMoney(revenueCents, PRICE_CURRENCY)} />
      <Fact label={t('creator.active')} value={active.toLocaleString()} />
      {active > 0 && (
        <Columns
          rows={days.map((day) => ({ x: day.date, active: day.active }))}
          series={[{ yKey: 'active', color: accents.indigo.bright }]}
          axis={days.map((day) => `${day.active.toLocaleString()}\n${formatWeekday(weekdayOf(day.date))}`)}
          label={`${t('creator.chart')}: ${days.map((day) => day.active).join(', ')}`}
        />
      )}
    </Card>
  );
}
