import { WEEKLY_REDEMPTIONS } from '@fitness/domain/rules/eligibility';
import type { Standing } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';

import { SavingGoal } from './SavingGoal';
import { t } from '../../i18n';
import { EarnButton } from '../coins/EarnButton';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

type Props = { standing: Standing };

export function BalanceCard({ standing }: Props): ReactElement {
  const left = WEEKLY_REDEMPTIONS - standing.recentRequests.length;
  return (
    <Card testID="balance">
      <Headline
        figure
        icon="wallet"
        accent="amber"
        title={standing.coins.toLocaleString()}
        note={t('rewards.balance')}
      >
        <Pill accent="indigo" label={t('rewards.left', { count: left, max: WEEKLY_REDEMPTIONS })} />
      </Headline>
      {standing.savingFor && <SavingGoal reward={standing.savingFor} standing={standing} />}
      {standing.coins === 0 && <EarnButton />}
      {standing.paused && <Notice accent="amber" icon="pause-circle" text={t('rewards.obstacles.paused')} />}
    </Card>
  );
}
