import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { t } from '../../i18n';
import type { QueuedWrite, StoredWrite } from '../../services/outbox';
import { announce } from '../../services/toasts';
import { useAccount } from '../accounts/useAccount';

export function useWaitingWrites(): { writes: StoredWrite[]; stalled: boolean } {
  return useStore(
    useAccount().outbox.state,
    useShallow((state) => state),
  );
}

/** The returned function resolves to whether the write is safely stored. */
export function useQueueWrite(): (write: QueuedWrite) => Promise<boolean> {
  const { outbox } = useAccount();
  return (write) =>
    outbox.push(write).then(
      () => true,
      () => {
        announce('error', t('outbox.notStored', { label: write.label }));
        return false;
      },
    );
}
