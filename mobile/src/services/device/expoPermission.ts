import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from './contracts';

type Ask = () => Promise<PermissionResponse>;

const STATES = { granted: 'granted', denied: 'denied', undetermined: 'unasked' } as const;

export function fromExpo(status: Ask, request: Ask): Permission {
  // A browser without the device throws.
  const stateFrom = (ask: Ask) => (): Promise<PermissionState> =>
    ask().then(
      (answer) => STATES[answer.status],
      () => 'unavailable',
    );
  return { status: stateFrom(status), request: stateFrom(request) };
}
