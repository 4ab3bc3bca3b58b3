import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Pill } from './Pill';

type Props = { coins: number };

export function CoinPill({ coins }: Props): ReactElement {
  return <Pill accent="amber" label={t('common.coins', { count: coins })} />;
}
