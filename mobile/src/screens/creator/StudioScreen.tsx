import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PhasePill } from '../../components/challenges/PhasePill';
import { CommunityCard } from '../../components/communities/CommunityCard';
import { MemberFigures } from '../../components/creator/MemberFigures';
import { ScheduleSheet } from '../../components/live/ScheduleSheet';
import { SessionList } from '../../components/live/SessionList';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Headline } from '../../components/ui/Headline';
import { PagedList } from '../../components/ui/PagedList';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Unloaded } from '../../components/ui/Unloaded';
import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { useCommunity } from '../../hooks/communities/useCommunities';
import { useOwnChallenges } from '../../hooks/creator/useCreator';
import { useToday } from '../../hooks/progress/useToday';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { kindLooks } from '../../theme/kinds';

type Props = { route: { params: { id: string } } };

/** One community, as its creator runs it. */
export function StudioScreen({
  route: {
    params: { id },
  },
}: Props): ReactElement {
  const navigation = useNavigation();
  const query = useCommunity(id);
  const challenges = useOwnChallenges(id);
  useRefreshOnFocus(query.refetch);
  const { today } = useToday();
  const liveBeta = useServiceInfo().data?.liveBeta;
  const [scheduling, setScheduling] = useState(false);
  const community = query.data;
  if (!community || !today) return <Unloaded query={query} />;

  const card = (challenge: Challenge): ReactElement => (
    <Card onPress={() => navigation.navigate('ChallengeEditor', { communityId: id, id: challenge.id })}>
      <Headline
        {...kindLooks[challenge.kind]}
        title={challenge.title}
        note={`${dailyGoalOf(challenge)} · ${t('choosing.takingPart', { count: challenge.participantCount })}`}
      >
        <PhasePill challenge={challenge} date={today.date} />
      </Headline>
    </Card>
  );
  return (
    <PagedList
      pages={challenges}
      render={card}
      blank={<Blank icon="list-outline" title={t('communities.noChallenges')} />}
    >
      <CommunityCard community={community}>
        <Button
          look="soft"
          label={t('creator.edit')}
          onPress={() => navigation.navigate('CommunityEditor', { id })}
        />
      </CommunityCard>
      <MemberFigures communityId={id} />
      <SessionList community={community} />
      {liveBeta && <Button look="soft" label={t('live.schedule')} onPress={() => setScheduling(true)} />}
      {scheduling && <ScheduleSheet communityId={id} today={today} onClose={() => setScheduling(false)} />}
      <SectionHeading
        title={t('communities.challenges')}
        link={t('creator.newChallenge')}
        onPress={() => navigation.navigate('ChallengeEditor', { communityId: id })}
      />
    </PagedList>
  );
}
