import type { ExpoConfig } from 'expo/config';

const BRAND = '#4f46e5';
const APP_ID = 'community.fitnesschallenge.app';

const CAMERA_USE = 'To count push-ups, scan barcodes and photograph meals. No video leaves your phone.';

const config: ExpoConfig = {
  name: 'Fitness Challenge Community',
  slug: 'fitness-challenge-community',
  scheme: 'fitnesscommunity',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_EXERCISE',
      'android.permission.ACTIVITY_RECOGNITION',
      // expo-task-manager delivers fixes through persisted jobs, which Android refuses without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    // vision-camera's resizer needs 28.
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        photosPermission: 'To choose a meal photo, a profile or cover picture, or a screenshot.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To measure your runs, walks and rides while you record them.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: 'To count your steps where health data is not available.' }],
    [
      'react-native-health',
      {
        healthSharePermission: 'To count your steps and workouts towards your challenges.',
        healthUpdatePermission: 'This app never writes to your health data.',
      },
    ],
    'react-native-health-connect',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
};

export default config;
