import type { HealthSource, PermissionState } from './contracts';

const unavailable = async (): Promise<PermissionState> => 'unavailable';

/** A browser has no health store. The phones' are in the `.ios` and `.android` files. */
export const healthStore: HealthSource = {
  status: unavailable,
  request: unavailable,
  steps: async () => 0,
  workouts: async () => [],
};
