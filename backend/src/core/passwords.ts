import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Each hash takes a core and 19 MB, so a burst of sign-ins takes turns and leaves room for everyone else.
const inTurn = pLimit(1);

// Keyboards differ in how they compose accents.
const normalised = (password: string): string => password.normalize('NFKC');

/** argon2id with the library's defaults, off the main thread. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(normalised(password)));
}

/** Takes as long without a stored hash as with one, so that timing doesn't tell which accounts exist. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash) return inTurn(() => verify(storedHash, normalised(password)));
  await hashPassword(password);
  return false;
}
