import type { ReactElement } from 'react';

import { CoachChat } from '../../components/coach/CoachChat';
import { ModelNotice } from '../../components/coach/ModelNotice';
import { Unloaded } from '../../components/ui/Unloaded';
import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { useQuota, useThread } from '../../hooks/coach/useCoach';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';

export function CoachScreen(): ReactElement {
  const thread = useThread();
  const quota = useQuota();
  const hasModel = useServiceInfo().data?.hasModel;
  useRefreshOnFocus(quota.refetch);
  if (!thread.data || !quota.data) return <Unloaded query={thread.data ? quota : thread} />;

  const chat = (
    <CoachChat
      messages={thread.data}
      quota={quota.data}
      onEarlier={thread.hasNextPage ? () => thread.fetchNextPage() : undefined}
    />
  );
  // Without a model, nothing is sent anywhere.
  return hasModel === false ? chat : <ModelNotice>{chat}</ModelNotice>;
}
