import type { Instant } from '@fitness/domain/rules/days';
import type { Plan } from '@fitness/domain/rules/pickList';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { TodayItem } from '@fitness/domain/schemas/progress';

import { t } from '../../i18n';
import { changeTime } from '../../services/clock';
import { offerUndo } from '../../services/toasts';
import { useQueueWrite } from '../progress/useOutbox';

/** Each works offline, and resolves to whether it was stored. */
interface ChallengeActions {
  /** `plan` shows the place, days and reminder that the server will restore. */
  add(challenge: Challenge, plan?: Plan): Promise<boolean>;
  remove(item: TodayItem): Promise<boolean>;
  swap(challengeId: string, challenge: Challenge): Promise<boolean>;
  plan(challenge: Challenge, plan: Partial<Omit<Plan, 'position'>>): Promise<boolean>;
  order(challengeIds: string[]): Promise<boolean>;
}

export function useChallengeActions(): ChallengeActions {
  const queue = useQueueWrite();
  const stamp = (): { occurredAt: Instant } => ({ occurredAt: changeTime() });
  const add: ChallengeActions['add'] = (challenge, plan) =>
    queue({
      route: 'PUT /me/challenges/:challengeId',
      sent: { params: { challengeId: challenge.id }, body: stamp() },
      label: t('outbox.add', challenge),
      change: { type: 'add', challenge, plan },
    });

  return {
    add,
    async remove({ challenge, challengeId, position, weekdays, reminder }) {
      const stored = await queue({
        route: 'DELETE /me/challenges/:challengeId',
        sent: { params: { challengeId }, body: stamp() },
        label: t('outbox.remove', challenge),
        change: { type: 'remove', challengeId },
      });
      if (stored)
        offerUndo(
          t('choosing.manage.removed', challenge),
          () => void add(challenge, { position, weekdays, reminder }),
        );
      return stored;
    },
    swap: (challengeId, challenge) =>
      queue({
        route: 'POST /me/challenges/:challengeId/swap',
        sent: { params: { challengeId }, body: { to: challenge.id, ...stamp() } },
        label: t('choosing.advice.swap', challenge),
        change: { type: 'swap', challengeId, challenge },
      }),
    plan: ({ id: challengeId, title }, plan) =>
      queue({
        route: 'PATCH /me/challenges/:challengeId',
        sent: { params: { challengeId }, body: { ...plan, ...stamp() } },
        label: t('outbox.plan', { title }),
        change: { type: 'plan', challengeId, plan },
      }),
    order: (challengeIds) =>
      queue({
        route: 'PUT /me/challenge-order',
        sent: { body: { challengeIds, ...stamp() } },
        label: t('outbox.order'),
        change: { type: 'order', challengeIds },
      }),
  };
}
