import { trackOf } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Log } from '@fitness/domain/schemas/progress';
import { randomUUID } from 'expo-crypto';

import { useQueueWrite } from './useOutbox';
import { t } from '../../i18n';
import { amountOf } from '../../i18n/amounts';

/** Both work offline, and resolve to whether they were stored. */
export function useLogging(challenge: Challenge): {
  log(value: number): Promise<boolean>;
  undo(log: Log): Promise<boolean>;
} {
  const queue = useQueueWrite();
  const { id, kind, unit } = challenge;
  const amount = (value: number): string => amountOf(value, unit);
  return {
    log(value) {
      const record = {
        clientId: randomUUID(),
        source: 'manual',
        value,
        occurredAt: new Date().toISOString(),
      } as const;
      return queue({
        route: 'POST /progress',
        sent: { body: { ...record, kind, challengeId: kind === 'custom' ? id : undefined } },
        label: amount(value),
        change: { type: 'log', log: { ...record, track: trackOf(challenge), undone: false } },
      });
    },
    undo: ({ clientId, value }) =>
      queue({
        route: 'DELETE /progress/:clientId',
        sent: { params: { clientId } },
        label: t('outbox.undo', { amount: amount(value) }),
        change: { type: 'undo', clientId },
      }),
  };
}
