import type { ReactElement } from 'react';

import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import { Notice } from './Notice';

export function OfflineNotice(): ReactElement | null {
  return useOnline() ? null : <Notice accent="grey" icon="cloud-offline" text={t('common.offline')} />;
}
