import { PERIODS, type Period } from '@fitness/domain/rules/leaderboard';
import { useState, type ReactElement } from 'react';

import { RankRow } from '../../components/communities/RankRow';
import { Blank } from '../../components/ui/Blank';
import { Dock } from '../../components/ui/Dock';
import { OnlineOnly } from '../../components/ui/OnlineOnly';
import { PagedList } from '../../components/ui/PagedList';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useLeaderboard } from '../../hooks/communities/useLeaderboard';
import { t } from '../../i18n';

type Props = { route: { params: { id: string } } };

export function LeaderboardScreen({ route }: Props): ReactElement {
  const [period, setPeriod] = useState<Period>('week');
  const { rows, me } = useLeaderboard(route.params.id, period);
  // The last period's figures must not stand under this one's name.
  const ranked = rows.isPlaceholderData ? undefined : rows.data;
  return (
    <OnlineOnly>
      <PagedList
        pages={{ ...rows, data: ranked?.map((row) => ({ ...row, id: `${row.rank}` })) }}
        render={(row) => <RankRow row={row} isOwn={row.userId === me?.userId} />}
        blank={
          <Blank icon="trophy-outline" title={t('leaderboard.empty')} help={t('leaderboard.emptyHelp')} />
        }
      >
        <Segments
          values={PERIODS}
          value={period}
          labelOf={(value) => t(`leaderboard.periods.${value}`)}
          onChange={setPeriod}
        />
      </PagedList>
      {me !== undefined && (
        <Dock>
          {me ? <RankRow isOwn row={me} /> : <Text variant="note">{t('leaderboard.unranked')}</Text>}
        </Dock>
      )}
    </OnlineOnly>
  );
}
