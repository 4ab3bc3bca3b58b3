import { addedItems } from '@fitness/domain/rules/dayPlan';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';

import { CommunityControls } from '../../components/admin/CommunityControls';
import { CommunityCard } from '../../components/communities/CommunityCard';
import { CommunityChallenges } from '../../components/communities/CommunityChallenges';
import { MembershipButton } from '../../components/communities/MembershipButton';
import { TopThree } from '../../components/communities/TopThree';
import { SessionList } from '../../components/live/SessionList';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useChoosing } from '../../hooks/challenges/useChoosing';
import { useCommunity } from '../../hooks/communities/useCommunities';

type Props = { route: { params: { id: string } } };

export function CommunityScreen({
  route: {
    params: { id },
  },
}: Props): ReactElement {
  const navigation = useNavigation();
  const detail = useCommunity(id);
  const { query, choosing } = useChoosing();
  const user = useProfile().data;
  const community = detail.data ?? choosing?.joined?.find((other) => other.id === id);
  const title = community?.name;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  if (!community || !choosing) return <Unloaded query={choosing ? detail : query} />;

  const added = addedItems(choosing.today).filter(({ challenge }) => challenge.communityId === id);
  return (
    <CommunityChallenges communityId={id} choosing={choosing}>
      <SyncNotice />
      <CommunityCard community={community}>
        <MembershipButton community={community} addedTitles={added.map(({ challenge }) => challenge.title)} />
      </CommunityCard>
      {user?.role === 'admin' && <CommunityControls community={community} />}
      <SessionList community={community} />
      <TopThree communityId={id} />
    </CommunityChallenges>
  );
}
