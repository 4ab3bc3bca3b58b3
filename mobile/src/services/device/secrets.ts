import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStorage } from './contracts';

export const secrets: SecretStorage = { read: getItemAsync, write: setItemAsync, remove: deleteItemAsync };
