import { Platform } from 'react-native';

/** The web app is served by its own backend; a phone build is told where that is. */
export const SERVER_URL =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000');
