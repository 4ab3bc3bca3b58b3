import type { ReactElement } from 'react';

import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

export function SampleNotice(): ReactElement | null {
  return useServiceInfo().data?.sampleData ? (
    <Notice accent="grey" icon="flask" text={t('common.sampleData')} />
  ) : null;
}
