import type { Instant } from '@fitness/domain/rules/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { HealthSource, PermissionState } from './contracts';
import { fromExpo } from './expoPermission';

const TALLY_KEY = 'pedometer';

const permission = fromExpo(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync);
const ifAvailable = (ask: () => Promise<PermissionState>) => async (): Promise<PermissionState> =>
  (await Pedometer.isAvailableAsync()) ? ask() : 'unavailable';

let watch: Promise<{ from: Instant; steps: number }> | undefined;

/** Android keeps no history of its step sensor, so this counts while the app is open, for the day that was last asked about. */
async function stepsWhileOpen(from: Instant): Promise<number> {
  watch ??= AsyncStorage.getItem(TALLY_KEY).then((stored) => {
    const tally = JSON.parse(stored ?? '{"from":"","steps":0}') as { from: Instant; steps: number };
    let seen = 0;
    Pedometer.watchStepCount(({ steps }) => {
      tally.steps += steps - seen;
      seen = steps;
      void AsyncStorage.setItem(TALLY_KEY, JSON.stringify(tally));
    });
    return tally;
  });
  const tally = await watch;
  if (from > tally.from) Object.assign(tally, { from, steps: 0 });
  return from === tally.from ? tally.steps : 0;
}

export const pedometer: HealthSource = {
  status: ifAvailable(permission.status),
  request: ifAvailable(permission.request),
  steps: async (from, to) =>
    Platform.OS === 'ios'
      ? (await Pedometer.getStepCountAsync(new Date(from), new Date(to))).steps
      : stepsWhileOpen(from),
  workouts: async () => [],
};
