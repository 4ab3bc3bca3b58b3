import type { Community } from '@fitness/domain/schemas/communities';
import type { ReactElement } from 'react';

import { SessionCard } from './SessionCard';
import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { useSessions } from '../../hooks/live/useLive';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { Failure } from '../ui/Failure';
import { Text } from '../ui/Text';

type Props = { community: Community };

function Sessions({ community }: Props): ReactElement {
  const sessions = useSessions(community.id);
  useRefreshOnFocus(sessions.refetch);
  return (
    <>
      {Boolean(sessions.data?.length) && <Text variant="heading">{t('live.upcoming')}</Text>}
      {sessions.data?.map((session) => (
        <SessionCard key={session.id} session={session} canJoin={community.membership === 'active'} />
      ))}
      <Failure of={sessions} />
    </>
  );
}

export function SessionList(props: Props): ReactElement | null {
  return useServiceInfo().data?.liveBeta ? <Sessions {...props} /> : null;
}
