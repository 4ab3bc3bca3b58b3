import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RankRow } from './RankRow';
import { useLeaderboard } from '../../hooks/communities/useLeaderboard';
import { useOnline } from '../../hooks/useApi';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { Failure } from '../ui/Failure';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

type Props = { communityId: string };

export function TopThree({ communityId }: Props): ReactElement {
  const navigation = useNavigation();
  const { rows, me } = useLeaderboard(communityId, 'week');
  useRefreshOnFocus(rows.refetch);
  const online = useOnline();
  return (
    <>
      <SectionHeading
        title={t('leaderboard.periods.week')}
        link={t('leaderboard.title')}
        onPress={() => navigation.navigate('Leaderboard', { id: communityId })}
      />
      {online &&
        rows.data
          ?.slice(0, 3)
          .map((row) => <RankRow key={row.userId} row={row} isOwn={row.userId === me?.userId} />)}
      {(!online || rows.data?.length === 0) && (
        <Text variant="note">{t(online ? 'leaderboard.empty' : 'common.offline')}</Text>
      )}
      <Failure of={rows} />
    </>
  );
}
