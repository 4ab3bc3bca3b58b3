import { LATE_PAY_DAYS } from '@fitness/domain/rules/completion';
import {
  DAY_MS,
  dayOf,
  daysBetween,
  daysEnding,
  earliest,
  instantAt,
  shiftDay,
  shiftInstant,
  type Day,
  type Instant,
} from '@fitness/domain/rules/days';
import { KIND_RULES } from '@fitness/domain/rules/kinds';
import { movingSeconds } from '@fitness/domain/rules/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { t } from '../i18n';
import type { HealthSource, Workout } from './device/contracts';
import type { QueuedWrite } from './outbox';

export interface HealthSyncParts {
  store: HealthSource;
  /** Used where the device has no store. */
  fallback: HealthSource;
  userId: string | undefined;
  zone: string;
  now: Instant;
  push(write: QueuedWrite): Promise<void>;
}

/** What this device has already sent: the last day read, and each total or workout by day. */
interface Sent {
  lastDay: Day;
  byDay: Record<Day, Record<string, number>>;
}

/** Time that two devices both recorded counts once. */
function minutesOf(workouts: Workout[]): number {
  if (workouts.length === 0) return 0;
  const [start, end] = [
    Math.min(...workouts.map((one) => one.start)),
    Math.max(...workouts.map((one) => one.end)),
  ];
  const covered =
    (end - start) / 1000 -
    movingSeconds(
      start,
      end,
      workouts.map((one) => [one.start, one.end]),
    );
  return Math.floor(
    Math.min(
      covered,
      workouts.reduce((sum, { seconds }) => sum + seconds, 0),
    ) / 60,
  );
}

/** Returns whether the day could be read: an error means "unknown", never 0. */
async function syncDay(
  source: HealthSource,
  { zone, now, push }: HealthSyncParts,
  day: Day,
  sent: Record<string, number>,
): Promise<boolean> {
  const [from, to] = [instantAt(day, '00:00', zone), instantAt(shiftDay(day, 1), '00:00', zone)];
  const [steps, sessions] = await Promise.all([
    source.steps(from, to).catch(() => undefined),
    source.workouts(from, to).catch(() => undefined),
  ]);
  const workouts = (sessions ?? []).filter(
    ({ start, end }) => Date.parse(from) <= start && start < Date.parse(to) && end - start <= DAY_MS,
  );

  for (const { id, start, end } of workouts.filter((workout) => !sent[workout.id])) {
    const span = { startedAt: new Date(start).toISOString(), endedAt: new Date(end).toISOString() };
    await push({
      route: 'POST /activities',
      sent: { body: { clientId: `health:${id}`, type: 'workout', ...span } },
      label: t('kinds.workout'),
    });
    sent[id] = 1;
  }
  for (const [kind, total] of [
    ['steps', steps ?? 0],
    ['workout', minutesOf(workouts)],
  ] as const) {
    const value = Math.min(Math.floor(total), KIND_RULES[kind].max);
    if (value <= (sent[kind] ?? 0)) continue;
    const record = {
      clientId: randomUUID(),
      source: 'health',
      value,
      occurredAt: earliest(now, shiftInstant(to, -1)),
    } as const;
    await push({
      route: 'POST /progress',
      sent: { body: { ...record, kind } },
      label: t('challenges.amount', { value, counted: KIND_RULES[kind].units.join() }),
      change: { type: 'log', log: { ...record, track: kind, undone: false } },
    });
    sent[kind] = value;
  }
  return steps !== undefined || sessions !== undefined;
}

export type HealthState = 'synced' | 'noData' | 'manual';

/** Reads today and the days since the last read, up to 7 back, and queues whatever has grown. */
export async function syncHealth(parts: HealthSyncParts): Promise<HealthState> {
  const source = (await parts.store.status()) === 'unavailable' ? parts.fallback : parts.store;
  if ((await source.status()) !== 'granted') return 'manual';

  const key = `health:${parts.userId}`;
  const today = dayOf(parts.now, parts.zone);
  const before = (JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Sent | null) ?? {
    lastDay: today,
    byDay: {},
  };
  // A watch may hand over last evening's steps after today's first read.
  const daysBack =
    Object.keys(before.byDay).length === 0 ? 0 : Math.max(1, daysBetween(before.lastDay, today));
  const after: Sent = { lastDay: today, byDay: {} };
  for (const day of daysEnding(today, Math.min(LATE_PAY_DAYS, daysBack) + 1)) {
    const sent = (after.byDay[day] = before.byDay[day] ?? {});
    if (!(await syncDay(source, parts, day, sent))) after.lastDay = earliest(after.lastDay, day);
  }
  await AsyncStorage.setItem(key, JSON.stringify(after));
  return Object.keys(after.byDay[today] ?? {}).length > 0 ? 'synced' : 'noData';
}
