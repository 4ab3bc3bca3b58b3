import type { ReactElement } from 'react';

import { LiveRoomView } from '../../components/live/LiveRoomView';
import { Unloaded } from '../../components/ui/Unloaded';
import { useSession } from '../../hooks/live/useLive';

type Props = { route: { params: { id: string } } };

export function LiveScreen({ route }: Props): ReactElement {
  const session = useSession(route.params.id);
  return session.data ? <LiveRoomView session={session.data} /> : <Unloaded query={session} />;
}
