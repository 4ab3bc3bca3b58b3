import { onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { AccountContext } from '../../hooks/accounts/useAccount';
import { openAccount } from '../../services/account';

type Props = PropsWithChildren<{ userId: string | undefined }>;

/** Mount it with the account as its key, so that nothing passes from one account to the next. */
export function AccountScope({ userId, children }: Props): ReactElement {
  const [account] = useState(() => openAccount(userId));
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    if (!restored) return;
    void account.outbox.start();
    const unsubscribe = onlineManager.subscribe((online) => void (online && account.outbox.flush()));
    return () => {
      unsubscribe();
      account.outbox.stop();
    };
  }, [account, restored]);

  return (
    <PersistQueryClientProvider
      client={account.queries}
      persistOptions={account.persistence}
      onSuccess={() => setRestored(true)}
      onError={() => setRestored(true)}
    >
      <AccountContext value={account}>{restored && children}</AccountContext>
    </PersistQueryClientProvider>
  );
}
