import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Permission, PermissionName } from './contracts';
import { fromExpo } from './expoPermission';
import { healthStore } from './healthStore';
import { notifications } from './notifications';
import { pedometer } from './pedometer';

export const permissionOf: Record<PermissionName, Permission> = {
  health: healthStore,
  motion: pedometer,
  location: fromExpo(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  camera: fromExpo(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  notifications,
};
