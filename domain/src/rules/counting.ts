import { dayOf, earliest, type Day, type Instant } from './days.ts';

export const MAX_ADDED_CHALLENGES = 30;
export const MAX_RUNNING_PER_COMMUNITY = 50;

/** A member added or removed a challenge. */
export interface PickChange {
  at: Instant;
  on: Day;
  added: boolean;
}

/** A paid membership had run out from one instant until its renewal, if any. */
export interface Lapse {
  from: Instant;
  to: Instant | null;
}

/** A day's records count up to this instant; `null` means that none do. */
export type Cutoff = Instant | null;
export const WHOLE_DAY: Instant = '9999-12-31T23:59:59.999Z';

/** The latest change wins, and a removal wins a tie. */
export function supersedes(change: Omit<PickChange, 'on'>, current: Omit<PickChange, 'on'>): boolean {
  return change.at > current.at || (change.at === current.at && current.added && !change.added);
}

/** `changes` is in time order, and starts no later than the last change before `day`. */
export function cutoffByChanges(changes: readonly PickChange[], day: Day): Cutoff {
  let cutoff: Cutoff = null;
  for (const { at, on, added } of changes) {
    if (on > day) break;
    if (added) cutoff = WHOLE_DAY;
    else if (on < day) cutoff = null;
    else if (cutoff === WHOLE_DAY) cutoff = at;
  }
  return cutoff;
}

/** A renewal counts its whole day, as an add does. */
export function cutoffByLapses(lapses: readonly Lapse[], day: Day, zone: string): Cutoff {
  const lapse = lapses.find(
    ({ from, to }) => dayOf(from, zone) <= day && (to === null || day < dayOf(to, zone)),
  );
  if (!lapse) return WHOLE_DAY;
  return dayOf(lapse.from, zone) === day ? lapse.from : null;
}

export function tighterCutoff(first: Cutoff, second: Cutoff): Cutoff {
  return first === null || second === null ? null : earliest(first, second);
}
