import type { TokenPair } from '@fitness/domain/schemas/accounts';
import { create } from 'zustand';

/** `tokens` is undefined until storage has been read, and null when signed out. */
export const signInStore = create<{ tokens?: TokenPair | null }>(() => ({}));
