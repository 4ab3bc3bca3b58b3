import { DAY_MS, type Instant } from '@fitness/domain/rules/days';
import { isTooShort, type GpsType, type MeasuredRoute } from '@fitness/domain/rules/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { t } from '../../i18n';
import { recorder, secondsOf } from '../../services/recorder';
import { recordingStore } from '../../stores/recordingStore';
import { useQueueWrite } from '../progress/useOutbox';

export interface Summary {
  type: GpsType;
  route: MeasuredRoute;
  durationS: number;
  discarded: boolean;
}

const iso = (epochMs: number): Instant => new Date(epochMs).toISOString();

/** The recording is erased only once the outbox holds it. */
export function useFinishRecording(): UseMutationResult<Summary | undefined, Error, void> {
  const queue = useQueueWrite();
  return useMutation({
    async mutationFn() {
      await recorder.pause();
      const { recording } = recordingStore.getState();
      if (!recording?.pausedAt) return undefined;
      const { clientId, type, startedAt, pausedAt, points, pauses, route } = recording;
      const durationS = secondsOf(recording, pausedAt);
      const discarded = isTooShort({ durationS, distanceM: route.distanceM });
      const span = { startedAt: iso(startedAt), endedAt: iso(Math.min(pausedAt, startedAt + DAY_MS)) };
      const settled =
        discarded ||
        (await queue({
          route: 'POST /activities',
          sent: { body: { clientId, type, ...span, route: points, pauses } },
          label: t(`tracker.types.${type}`),
          change: {
            type: 'log',
            log: {
              clientId,
              track: type,
              source: 'gps',
              value: Math.round(route.distanceM),
              occurredAt: span.startedAt,
              undone: false,
            },
          },
        }));
      if (!settled) return undefined;
      await recorder.discard();
      return { type, route, durationS, discarded };
    },
  });
}

export function useSavePushUps(): (reps: number) => Promise<boolean> {
  const queue = useQueueWrite();
  const [{ clientId, startedAt }] = useState(() => ({ clientId: randomUUID(), startedAt: iso(Date.now()) }));
  return (reps) =>
    queue({
      route: 'POST /activities',
      sent: {
        body: {
          clientId,
          type: 'pushups',
          reps,
          startedAt,
          endedAt: iso(Math.min(Date.now(), Date.parse(startedAt) + DAY_MS)),
        },
      },
      label: t('pushUps.count', { count: reps }),
      change: {
        type: 'log',
        log: {
          clientId,
          track: 'pushups',
          source: 'camera',
          value: reps,
          occurredAt: startedAt,
          undone: false,
        },
      },
    });
}
