import { MINUTE_MS } from '@fitness/domain/rules/days';

import type { Files } from './contracts';

export const files: Files = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async offer(download, bytes, type) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  },
};
