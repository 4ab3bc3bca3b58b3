import type { ReactElement } from 'react';

import { useWaitingWrites } from '../../hooks/progress/useOutbox';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

export function SyncNotice(): ReactElement | null {
  const online = useOnline();
  const { writes, stalled } = useWaitingWrites();
  if (writes.length > 0 && (stalled || !online)) {
    const labels = writes.map(({ label }) => label).join(', ');
    return (
      <Notice
        accent="amber"
        icon="time"
        text={`${t('outbox.waiting', { count: writes.length })}: ${labels}`}
      />
    );
  }
  return online ? null : <Notice accent="grey" icon="cloud-offline" text={t('outbox.offline')} />;
}
