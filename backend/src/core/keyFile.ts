import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { StartupError } from './errors.ts';
import { KEY_BYTES } from './vault.ts';

/** A key is made only beside a new database: a fresh one could not open the codes in an old one. */
export function loadKey(path: string, { mayCreate }: { mayCreate: boolean }): Buffer {
  if (!existsSync(path)) {
    if (!mayCreate)
      throw new StartupError(
        `The key ${path} is missing. Put it back: the gift codes can't be read without it.`,
      );
    writeFileSync(path, `${randomBytes(KEY_BYTES).toString('hex')}\n`, {
      mode: 0o600,
      flag: 'wx',
      flush: true,
    });
  }
  const key = Buffer.from(readFileSync(path, 'utf8').trim(), 'hex');
  if (key.length !== KEY_BYTES)
    throw new StartupError(`${path} does not hold a key of ${KEY_BYTES * 2} hexadecimal digits.`);
  return key;
}
