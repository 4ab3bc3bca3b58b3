import type { PropsWithChildren, ReactNode } from 'react';

import { Blank } from './Blank';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';

/** For what would mislead, or can't work, without the server. */
export function OnlineOnly({ children }: PropsWithChildren): ReactNode {
  return useOnline() ? (
    children
  ) : (
    <Blank icon="cloud-offline-outline" title={t('common.offline')} help={t('common.offlineHelp')} />
  );
}
