import type { ReactElement } from 'react';

import { Pill } from './Pill';
import { t } from '../../i18n';

type Props = { coins: number };

export function CoinPill({ coins }: Props): ReactElement {
  return <Pill accent="amber" label={t('common.coins', { count: coins })} />;
}
