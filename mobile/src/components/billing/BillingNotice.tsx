import type { ReactElement } from 'react';

import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

export function BillingNotice(): ReactElement {
  const available = useServiceInfo().data?.billing === 'local';
  return (
    <Notice
      accent="grey"
      icon="information-circle"
      text={t(available ? 'billing.simulated' : 'billing.unavailable')}
    />
  );
}
