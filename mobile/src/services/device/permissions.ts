import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Permission } from './contracts';
import { fromExpo } from './expoPermission';

export const permissionOf: Record<'location' | 'camera', Permission> = {
  location: fromExpo(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  camera: fromExpo(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
};
