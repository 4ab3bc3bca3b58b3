import type { ReactElement } from 'react';

import { Notice } from './Notice';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';

export function OfflineNotice(): ReactElement | null {
  return useOnline() ? null : <Notice accent="grey" icon="cloud-offline" text={t('common.offline')} />;
}
