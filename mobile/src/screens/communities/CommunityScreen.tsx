import type { ReactElement } from 'react';

import { CommunityControls } from '../../components/admin/CommunityControls';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { CommunityCard } from '../../components/communities/CommunityCard';
import { MembershipButton } from '../../components/communities/MembershipButton';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Blank } from '../../components/ui/Blank';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useCommunity, useCommunityChallenges } from '../../hooks/communities/useCommunities';
import { useToday } from '../../hooks/progress/useToday';
import { t } from '../../i18n';

type Props = { route: { params: { id: string } } };

export function CommunityScreen({ route }: Props): ReactElement {
  const { id } = route.params;
  const community = useCommunity(id);
  const challenges = useCommunityChallenges(id);
  const { today } = useToday();
  const role = useProfile().data?.role;
  if (!community.data) return <Unloaded query={community} />;

  const isMember = community.data.membership === 'active';
  const added = [...(today?.challenges ?? []), ...(today?.inactive ?? [])]
    .map(({ challenge }) => challenge)
    .filter(({ communityId }) => communityId === id);
  return (
    <PagedList
      pages={challenges}
      blank={<Blank icon="list-outline" title={t('communities.noChallenges')} />}
      render={(challenge) => (
        <ChallengeCard
          challenge={challenge}
          date={today?.date}
          canAdd={isMember}
          added={added.some((other) => other.id === challenge.id)}
        />
      )}
    >
      <SyncNotice />
      <CommunityCard community={community.data}>
        <MembershipButton community={community.data} addedTitles={added.map(({ title }) => title)} />
      </CommunityCard>
      {role === 'admin' && <CommunityControls community={community.data} />}
      <Text variant="heading">{t('communities.challenges')}</Text>
      {!isMember && <Text variant="note">{t('communities.joinFirst')}</Text>}
    </PagedList>
  );
}
