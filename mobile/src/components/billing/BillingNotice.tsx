import type { ReactElement } from 'react';

import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

export function BillingNotice(): ReactElement | null {
  const billing = useServiceInfo().data?.billing;
  if (!billing) return null;
  return (
    <Notice
      accent="grey"
      icon="information-circle"
      text={t(billing === 'local' ? 'billing.simulated' : 'billing.unavailable')}
    />
  );
}
