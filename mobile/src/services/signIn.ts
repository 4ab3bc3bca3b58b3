import type { TokenPair } from '@fitness/domain/schemas/accounts';

import { signInStore } from '../stores/signInStore';
import { secrets } from './device/secrets';

const KEY = 'tokens';

export async function loadTokens(): Promise<TokenPair | null> {
  const stored = await secrets.read(KEY);
  const tokens = stored ? (JSON.parse(stored) as TokenPair) : null;
  signInStore.setState({ tokens });
  return tokens;
}

export async function saveTokens(tokens: TokenPair | null): Promise<void> {
  await (tokens ? secrets.write(KEY, JSON.stringify(tokens)) : secrets.remove(KEY));
  signInStore.setState({ tokens });
}
