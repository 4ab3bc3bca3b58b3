import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './contracts';

export const files: Files = {
  read: (uri) => new File(uri).bytes(),
  async offer(name, bytes, mimeType) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
