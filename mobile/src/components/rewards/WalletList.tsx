import type { PropsWithChildren, ReactElement } from 'react';

import { RedemptionCard } from './RedemptionCard';
import { useToday } from '../../hooks/progress/useToday';
import { useWallet } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { PagedList } from '../ui/PagedList';

export function WalletList({ children }: PropsWithChildren): ReactElement {
  const requests = useWallet();
  const today = useToday().today?.date ?? new Date().toISOString().slice(0, 10);
  return (
    <PagedList
      pages={requests}
      render={(redemption) => <RedemptionCard redemption={redemption} today={today} />}
      blank={<Blank icon="receipt-outline" title={t('wallet.none')} help={t('wallet.noneHelp')} />}
    >
      {children}
    </PagedList>
  );
}
