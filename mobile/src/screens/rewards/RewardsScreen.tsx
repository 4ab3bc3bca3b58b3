import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatementList } from '../../components/coins/StatementList';
import { CatalogList } from '../../components/rewards/CatalogList';
import { WalletList } from '../../components/rewards/WalletList';
import { OfflineNotice } from '../../components/ui/OfflineNotice';
import { Segments } from '../../components/ui/Segments';
import { Unloaded } from '../../components/ui/Unloaded';
import { useSettledAttempts } from '../../hooks/rewards/useRedeem';
import { useStanding } from '../../hooks/rewards/useRewards';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';

const VIEWS = ['catalog', 'wallet', 'coins'] as const;
export type RewardsView = (typeof VIEWS)[number];

type Props = { route: { params?: { view?: RewardsView } } };

export function RewardsScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const standing = useStanding();
  useRefreshOnFocus(standing.refetch);
  useRefreshOnFocus(useSettledAttempts().refetch);
  if (!standing.data) return <Unloaded query={standing} />;

  const { unseenRequests } = standing.data;
  const view = route.params?.view ?? 'catalog';
  const header = (
    <>
      <Segments
        values={VIEWS}
        value={view}
        labelOf={(value) =>
          t(`rewards.views.${value}`) +
          (value === 'wallet' && unseenRequests > 0 ? ` (${unseenRequests})` : '')
        }
        onChange={(value) => {
          navigation.navigate('Tabs', { screen: 'Rewards', params: { view: value } });
          void standing.refetch();
        }}
      />
      <OfflineNotice />
    </>
  );
  if (view === 'wallet') return <WalletList>{header}</WalletList>;
  if (view === 'coins') return <StatementList>{header}</StatementList>;
  return <CatalogList standing={standing.data}>{header}</CatalogList>;
}
