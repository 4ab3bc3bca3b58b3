import { usableIn } from '@fitness/domain/rules/eligibility';
import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/accounts/useProfile';
import { useCatalog } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

type Props = { from: number; to: number };

export function UnlockedRewards({ from, to }: Props): ReactElement | null {
  const country = useProfile().data?.country ?? null;
  const titles = (useCatalog().data ?? [])
    .filter(
      (reward) =>
        from < reward.minLevel && reward.minLevel <= to && (country === null || usableIn(reward, country)),
    )
    .map(({ title }) => title);
  return titles.length === 0 ? null : (
    <Notice accent="indigo" icon="lock-open" text={t('rewards.unlocked', { titles: titles.join(', ') })} />
  );
}
