import type { Page } from '@fitness/domain/schemas/fields';
import type { Redemption } from '@fitness/domain/schemas/rewards';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { t } from '../i18n';
import { sendAs } from './http/client';
import { announce } from './toasts';

/** A redemption that was sent, and whose answer has not come. It outlives a restart. */
export interface Attempt {
  clientId: string;
  title: string;
  /** The member has been told that it didn't arrive. */
  told?: boolean;
}

const prefixOf = (userId: string | undefined): string => `attempt:${userId}:`;

export function attemptKey(userId: string | undefined, rewardId: string): string {
  return prefixOf(userId) + rewardId;
}

export async function readAttempt(key: string): Promise<Attempt | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Attempt | null;
}

export function saveAttempt(key: string, attempt: Attempt | null): Promise<void> {
  return attempt ? AsyncStorage.setItem(key, JSON.stringify(attempt)) : AsyncStorage.removeItem(key);
}

/** Asks the server what became of each. One that hasn't arrived keeps its id, in case it still does. */
export async function settleAttempts(userId: string | undefined): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    const attempt = key.startsWith(prefixOf(userId)) ? await readAttempt(key) : null;
    if (!attempt) continue;
    const { clientId, title, told } = attempt;
    const { items } = await sendAs<Page<Redemption>>(userId, 'GET /redemptions', { query: { clientId } });
    const arrived = items.length > 0;
    await saveAttempt(key, arrived ? null : { ...attempt, told: true });
    if (arrived) announce('success', t('rewards.wentThrough', { title }));
    else if (!told) announce('error', t('rewards.neverArrived', { title }));
  }
}
