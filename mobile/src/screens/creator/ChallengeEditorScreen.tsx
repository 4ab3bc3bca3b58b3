import type { ComponentProps, ReactElement } from 'react';

import { ChallengeForm } from '../../components/creator/ChallengeForm';
import { Unloaded } from '../../components/ui/Unloaded';
import { useChallenge } from '../../hooks/challenges/useChoosing';
import { useToday } from '../../hooks/progress/useToday';

type Props = { route: { params: { communityId: string; id?: string } } };

function StoredChallenge({
  id,
  ...rest
}: ComponentProps<typeof ChallengeForm> & { id: string }): ReactElement {
  const query = useChallenge(id);
  // The form must not start from a stored copy that is about to be replaced.
  const isCurrent = query.isFetchedAfterMount || !query.isFetching;
  return query.data && isCurrent ? (
    <ChallengeForm {...rest} challenge={query.data} />
  ) : (
    <Unloaded query={query} />
  );
}

export function ChallengeEditorScreen({
  route: {
    params: { communityId, id },
  },
}: Props): ReactElement {
  const { query, today } = useToday();
  if (!today) return <Unloaded query={query} />;
  return id ? (
    <StoredChallenge id={id} communityId={communityId} today={today.date} />
  ) : (
    <ChallengeForm communityId={communityId} today={today.date} />
  );
}
