import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStorage } from './contracts';

// A browser has no keychain. The page's content security policy keeps other scripts away from its storage.
export const secrets: SecretStorage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
