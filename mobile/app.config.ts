import type { ExpoConfig } from 'expo/config';

const BRAND = '#4f46e5';
const APP_ID = 'community.fitnesschallenge.app';

const config: ExpoConfig = {
  name: 'Fitness Challenge Community',
  slug: 'fitness-challenge-community',
  scheme: 'fitnesscommunity',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
};

export default config;
