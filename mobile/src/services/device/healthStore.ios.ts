import type { Instant } from '@fitness/domain/rules/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseISO } from 'date-fns/parseISO';
import { NativeModules } from 'react-native';
import type {
  AnchoredQueryResults,
  AppleHealthKit,
  HealthKitPermissions,
  HealthValue,
} from 'react-native-health';

import type { HealthSource } from './contracts';

const ASKED_KEY = 'healthKitAsked';
const PERMISSIONS = {
  permissions: { read: ['StepCount', 'Workout'], write: [] },
} as unknown as HealthKitPermissions;
// Every time zone starts its day on a quarter of an hour.
const BUCKET_MINUTES = 15;

// The package's default export loses its methods on the New Architecture.
const kit = (): AppleHealthKit => NativeModules.AppleHealthKit as AppleHealthKit;

function call<Result>(start: (callback: (error: unknown, result: Result) => void) => void): Promise<Result> {
  return new Promise((resolve, reject) =>
    start((error, result) =>
      error ? reject(new Error('HealthKit failed', { cause: error })) : resolve(result),
    ),
  );
}

const isAvailable = (): Promise<boolean> => call<boolean>((done) => kit().isAvailable(done));
// It shows the system's sheet only the first time, and must come before any read.
const open = (): Promise<unknown> => call((done) => kit().initHealthKit(PERMISSIONS, done));

/** iOS doesn't tell whether reading was allowed: a refusal looks like no data. */
export const healthStore: HealthSource = {
  async status() {
    if (!(await isAvailable())) return 'unavailable';
    return (await AsyncStorage.getItem(ASKED_KEY)) ? 'granted' : 'unasked';
  },
  async request() {
    if (!(await isAvailable())) return 'unavailable';
    await open();
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    return 'granted';
  },
  // `getStepCount` would use the phone's calendar day, which may not be the member's.
  async steps(startDate, endDate) {
    await open();
    const buckets = await call<HealthValue[]>((done) =>
      kit().getDailyStepCountSamples(
        { startDate, endDate, period: BUCKET_MINUTES, includeManuallyAdded: false },
        done,
      ),
    );
    const isInside = (instant: Instant): boolean => startDate <= instant && instant < endDate;
    return buckets.reduce(
      (sum, bucket) => sum + (isInside(parseISO(bucket.startDate).toISOString()) ? bucket.value : 0),
      0,
    );
  },
  async workouts(startDate, endDate) {
    await open();
    const { data } = await call<AnchoredQueryResults>((done) =>
      kit().getAnchoredWorkouts({ startDate, endDate }, done),
    );
    return data
      .filter(({ tracked }) => tracked)
      .map(({ id, start, end, duration }) => ({
        id,
        start: parseISO(start).getTime(),
        end: parseISO(end).getTime(),
        seconds: duration,
      }));
  },
};
