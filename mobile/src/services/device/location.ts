import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationSource } from './contracts';
import { t } from '../../i18n';

const TASK = 'record-route';

export const locationSource: LocationSource = {
  onFixes: (receive) =>
    defineTask<{ locations?: LocationObject[] } | null>(TASK, ({ data }) =>
      receive(
        (data?.locations ?? []).map(({ coords, timestamp }) => ({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracy: coords.accuracy,
          t: timestamp,
        })),
      ),
    ),
  // The foreground service and the indicator keep it going with the screen off, on "while using the app" permission.
  start: () =>
    startLocationUpdatesAsync(TASK, {
      accuracy: Accuracy.BestForNavigation,
      activityType: ActivityType.Fitness,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: t('common.appName'), notificationBody: t('tracker.recording') },
    }),
  async stop() {
    if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
  },
};
