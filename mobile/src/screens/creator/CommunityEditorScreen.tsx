import type { ReactElement } from 'react';

import { CommunityForm } from '../../components/creator/CommunityForm';
import { Unloaded } from '../../components/ui/Unloaded';
import { useCommunity } from '../../hooks/communities/useCommunities';

type Props = { route: { params?: { id?: string } } };

function StoredCommunity({ id }: { id: string }): ReactElement {
  const query = useCommunity(id);
  return query.data ? <CommunityForm community={query.data} /> : <Unloaded query={query} />;
}

export function CommunityEditorScreen({ route }: Props): ReactElement {
  return route.params?.id ? <StoredCommunity id={route.params.id} /> : <CommunityForm />;
}
