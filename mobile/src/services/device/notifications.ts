import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Permission } from './contracts';

const KEY = 'notifications';

/** The `Notifier` shows toasts, which the system need not allow, so this consent is the app's own. */
export const notifications: Permission = {
  status: async () => ((await AsyncStorage.getItem(KEY)) ? 'granted' : 'unasked'),
  request: () => AsyncStorage.setItem(KEY, 'allowed').then(() => 'granted'),
};
