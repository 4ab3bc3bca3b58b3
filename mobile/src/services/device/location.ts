import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { LocationListener, LocationSource } from './contracts';
import { t } from '../../i18n';

const TASK = 'record-route';

let listener: LocationListener | undefined;

async function hasAccess(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted && hasServicesEnabledAsync();
}

export const locationSource: LocationSource = {
  listen(given) {
    listener = given;
    defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data, error }) => {
      // iOS also reports an error for a moment without a fix.
      if (error && !(await hasAccess())) return given.onLost();
      await given.onFixes(
        (data?.locations ?? []).map(({ coords, timestamp }) => ({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracy: coords.accuracy,
          t: timestamp,
        })),
      );
    });
  },
  async start() {
    if (!(await hasAccess())) return listener?.onLost();
    // Android refuses a start from the background. In front, a second start brings back a service that it ended.
    if (AppState.currentState !== 'active' && (await hasStartedLocationUpdatesAsync(TASK))) return;
    // The foreground service and the indicator keep it going with the screen off, on "while using the app" permission.
    await startLocationUpdatesAsync(TASK, {
      accuracy: Accuracy.BestForNavigation,
      activityType: ActivityType.Fitness,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: t('common.appName'), notificationBody: t('tracker.recording') },
    });
  },
  async stop() {
    if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
  },
};
