import type { Instant } from '@fitness/domain/rules/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthSource, PermissionState, Workout } from './contracts';

const ASKED_KEY = 'healthConnectAsked';
const PERMISSIONS = [
  { accessType: 'read', recordType: 'Steps' },
  { accessType: 'read', recordType: 'ExerciseSession' },
] as const;

async function status(): Promise<PermissionState> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize()))
    return 'unavailable';
  if ((await getGrantedPermissions()).length > 0) return 'granted';
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

async function sessionsFrom(startTime: Instant, endTime: Instant, pageToken?: string): Promise<Workout[]> {
  const page = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'between', startTime, endTime },
    pageToken,
  });
  const sessions = page.records
    .filter(({ metadata }) => metadata?.recordingMethod !== RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY)
    .map((record) => {
      const [start, end] = [Date.parse(record.startTime), Date.parse(record.endTime)];
      return { id: record.metadata?.id ?? record.startTime, start, end, seconds: (end - start) / 1000 };
    });
  return page.pageToken
    ? [...sessions, ...(await sessionsFrom(startTime, endTime, page.pageToken))]
    : sessions;
}

export const healthStore: HealthSource = {
  status,
  async request() {
    if ((await status()) === 'unavailable') return 'unavailable';
    await requestPermission([...PERMISSIONS]);
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    return status();
  },
  // The aggregate counts a step once where a phone and a watch both recorded it.
  steps: async (startTime, endTime) =>
    (
      await aggregateRecord({
        recordType: 'Steps',
        timeRangeFilter: { operator: 'between', startTime, endTime },
      })
    ).COUNT_TOTAL,
  workouts: (from, to) => sessionsFrom(from, to),
};
