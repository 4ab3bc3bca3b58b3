import { LEDGER_REASONS, type LedgerReason } from '@fitness/domain/schemas/coins';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { EarnButton } from './EarnButton';
import { LedgerCard } from './LedgerCard';
import { MonthsCard } from './MonthsCard';
import { useLedger } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { ChipRow } from '../ui/ChipRow';
import { Choices } from '../ui/Choices';
import { PagedList } from '../ui/PagedList';

export function StatementList({ children }: PropsWithChildren): ReactElement {
  const [reason, setReason] = useState<LedgerReason | null>(null);
  const ledger = useLedger(reason ?? undefined);
  return (
    <PagedList
      pages={ledger}
      render={(row) => <LedgerCard row={row} />}
      blank={
        <Blank icon="wallet-outline" title={t('coins.none')} help={t('coins.noneHelp')}>
          <EarnButton />
        </Blank>
      }
    >
      {children}
      <MonthsCard />
      <ChipRow>
        <Choices
          values={[null, ...LEDGER_REASONS]}
          value={reason}
          labelOf={(value) => t(value ? `coins.reasons.${value}` : 'common.all')}
          onChange={setReason}
        />
      </ChipRow>
    </PagedList>
  );
}
