import { MINUTE_MS } from '@fitness/domain/rules/days';
import { useQuery } from '@tanstack/react-query';

import { healthStore } from '../../services/device/healthStore';
import { pedometer } from '../../services/device/pedometer';
import { syncHealth, type HealthState } from '../../services/healthSync';
import { useAccount } from '../accounts/useAccount';
import { useProfile } from '../accounts/useProfile';

const READ_EVERY_MS = 30 * MINUTE_MS;

/** Reads on opening, on coming back to the front, and every 30 minutes there. */
export function useHealthSync(): HealthState | undefined {
  const { userId, outbox } = useAccount();
  const zone = useProfile().data?.timezone ?? '';
  return useQuery({
    queryKey: ['device', 'healthSync', zone],
    queryFn: () =>
      syncHealth({
        store: healthStore,
        fallback: pedometer,
        userId,
        zone,
        now: new Date().toISOString(),
        push: (write) => outbox.push(write),
      }),
    enabled: zone !== '',
    refetchInterval: READ_EVERY_MS,
    networkMode: 'always',
  }).data;
}
