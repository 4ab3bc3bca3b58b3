import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents.
const normalised = (password: string): string => password.normalize('NFKC');

/** argon2id with the library's defaults, off the main thread. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** Takes as long without a stored hash as with one, so that timing doesn't tell which accounts exist. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalised(password));
  await hashPassword(password);
  return false;
}
