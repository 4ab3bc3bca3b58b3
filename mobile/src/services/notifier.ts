import type { Instant } from '@fitness/domain/rules/days';
import { randomUUID } from 'expo-crypto';

import { announce } from './toasts';

export interface Notifier {
  /** Returns the id to cancel it with. */
  schedule(time: Instant, text: string): string;
  cancel(id: string): void;
}

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A stand-in for push notifications: the schedule is in memory, and shows as toasts while the app is open. */
export const notifier: Notifier = {
  schedule(time, text) {
    const id = randomUUID();
    timers.set(
      id,
      setTimeout(() => announce('success', text), Date.parse(time) - Date.now()),
    );
    return id;
  },
  cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
};
