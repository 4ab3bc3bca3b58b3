import { trackOf } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Log } from '@fitness/domain/schemas/progress';
import { randomUUID } from 'expo-crypto';

import { t } from '../../i18n';
import { useQueueWrite } from '../progress/useOutbox';

/** Each works offline, and resolves to whether it was stored. */
interface ChallengeActions {
  add(): Promise<boolean>;
  remove(): Promise<boolean>;
  log(value: number): Promise<boolean>;
  undo(log: Log): Promise<boolean>;
}

const timestamp = (): { occurredAt: string } => ({ occurredAt: new Date().toISOString() });

export function useChallengeActions(challenge: Challenge): ChallengeActions {
  const queue = useQueueWrite();
  const { id: challengeId, title, kind, unit } = challenge;
  const params = { challengeId };
  return {
    add: () =>
      queue({
        route: 'PUT /me/challenges/:challengeId',
        sent: { params, body: timestamp() },
        label: t('outbox.add', { title }),
        change: { type: 'add', challenge },
      }),
    remove: () =>
      queue({
        route: 'DELETE /me/challenges/:challengeId',
        sent: { params, body: timestamp() },
        label: t('outbox.remove', { title }),
        change: { type: 'remove', challengeId },
      }),
    log(value) {
      const record = { clientId: randomUUID(), source: 'manual', value, ...timestamp() } as const;
      return queue({
        route: 'POST /progress',
        sent: { body: { ...record, kind, challengeId: kind === 'custom' ? challengeId : undefined } },
        label: t('challenges.amount', { value, counted: unit }),
        change: { type: 'log', log: { ...record, track: trackOf(challenge), undone: false } },
      });
    },
    undo: ({ clientId, value }) =>
      queue({
        route: 'DELETE /progress/:clientId',
        sent: { params: { clientId } },
        label: t('outbox.undo', { amount: t('challenges.amount', { value, counted: unit }) }),
        change: { type: 'undo', clientId },
      }),
  };
}
