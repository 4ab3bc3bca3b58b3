import { addedItems, phaseOf } from '@fitness/domain/rules/dayPlan';
import type { ReactElement } from 'react';

import { AddControl } from '../../components/challenges/AddControl';
import { ChallengeFacts } from '../../components/challenges/ChallengeFacts';
import { HistoryCard } from '../../components/challenges/HistoryCard';
import { PlanCard } from '../../components/challenges/PlanCard';
import { Preview } from '../../components/challenges/Preview';
import { StateNotes } from '../../components/challenges/StateNotes';
import { TrackingControl } from '../../components/challenges/TrackingControl';
import { GoalCard } from '../../components/progress/GoalCard';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Dock } from '../../components/ui/Dock';
import { Screen } from '../../components/ui/Screen';
import { Unloaded } from '../../components/ui/Unloaded';
import { useChallenge, useChoosing, useStoredChallenges } from '../../hooks/challenges/useChoosing';
import { useTitle } from '../../hooks/useTitle';

type Props = { route: { params: { id: string } } };

/** A challenge's preview until it is added, and its detail afterwards. */
export function ChallengeScreen({
  route: {
    params: { id },
  },
}: Props): ReactElement {
  const { query, choosing } = useChoosing();
  const detail = useChallenge(id);
  const stored = useStoredChallenges().data?.find((other) => other.id === id);
  const item = choosing && addedItems(choosing.today).find(({ challengeId }) => challengeId === id);
  const challenge = item?.challenge ?? detail.data ?? stored;
  useTitle(challenge?.title);
  if (!choosing || !challenge) return <Unloaded query={choosing ? detail : query} />;

  const { today } = choosing;

  const facts = <ChallengeFacts challenge={challenge} today={today} finishRate={detail.data?.finishRate} />;
  const control = <AddControl wide challenge={challenge} choosing={choosing} />;
  if (!item) {
    return (
      <>
        <Screen>
          <Preview challenge={challenge} choosing={choosing} />
          {facts}
        </Screen>
        {phaseOf(challenge, today.date).name !== 'ended' && <Dock>{control}</Dock>}
      </>
    );
  }

  const isActive = today.challenges.includes(item);
  return (
    <Screen>
      <SyncNotice />
      <GoalCard item={item} today={today} />
      <StateNotes challenge={challenge} date={today.date} lapsed={item.lapsed} />
      {isActive && <TrackingControl challenge={challenge} logs={today.logs} />}
      <HistoryCard challenge={challenge} />
      <PlanCard item={item} today={today} />
      {facts}
      {control}
    </Screen>
  );
}
