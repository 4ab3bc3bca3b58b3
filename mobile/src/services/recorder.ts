import { DAY_MS, MINUTE_MS } from '@fitness/domain/rules/days';
import {
  extendRoute,
  measureRoute,
  movingSeconds,
  toRoutePoint,
  type Fix,
  type GpsType,
  type RoutePoint,
} from '@fitness/domain/rules/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { t } from '../i18n';
import { recordingStore, type Recording, type RecordingHead } from '../stores/recordingStore';
import { signInStore } from '../stores/signInStore';
import { locationSource } from './device/location';
import { announce } from './toasts';

// Each fix rewrites only the last chunk.
const CHUNK_POINTS = 200;
// Keeps a 24-hour route within what Android stores under one key.
const MIN_FIX_GAP_MS = 1900;
const LOST_AFTER_MS = 5 * MINUTE_MS;

const current = (): Recording | null => recordingStore.getState().recording;
const signedInAs = (): string | undefined => signInStore.getState().tokens?.userId;
const headKey = (userId: string): string => `recording:${userId}`;

async function chunkKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${headKey(userId)}:`));
}

/** The time since the app was last able to record is a pause, not exercise, once it is long. */
function silentSince({ startedAt, pauses }: RecordingHead, points: RoutePoint[]): number | null {
  const lastSign = Math.max(startedAt, points.at(-1)?.[2] ?? 0, pauses.at(-1)?.[1] ?? 0);
  return Date.now() - lastSign > LOST_AFTER_MS ? lastSign : null;
}

async function save(recording: Recording): Promise<void> {
  const { points, route, weakSignal, ...head } = recording;
  await AsyncStorage.setItem(headKey(head.userId), JSON.stringify(head));
  recordingStore.setState({ recording: { ...head, points, route, weakSignal } });
}

async function restore(userId: string): Promise<void> {
  const head = JSON.parse((await AsyncStorage.getItem(headKey(userId))) ?? 'null') as RecordingHead | null;
  if (!head) return;
  const chunks = await AsyncStorage.multiGet(await chunkKeys(userId));
  const points = chunks
    .flatMap(([, json]) => JSON.parse(json ?? '[]') as RoutePoint[])
    .sort((a, b) => a[2] - b[2]);
  await save({
    ...head,
    pausedAt: head.pausedAt ?? silentSince(head, points),
    points,
    route: measureRoute(head.type, points, head.pauses),
    weakSignal: false,
  });
}

const matchLocation = (): Promise<void> =>
  current()?.pausedAt === null ? locationSource.start() : locationSource.stop();

async function pause(): Promise<void> {
  const recording = current();
  if (recording) await save({ ...recording, pausedAt: recording.pausedAt ?? Date.now() });
  await locationSource.stop();
}

/** The account that leaves keeps its recording, paused, and the one that arrives gets its own. */
async function followAccount(): Promise<void> {
  const userId = signedInAs();
  const recording = current();
  if (recording && recording.userId === userId) return;
  try {
    if (recording) await pause().finally(() => recordingStore.setState({ recording: null }));
    if (userId) await restore(userId);
  } finally {
    await matchLocation();
  }
}

async function loseLocation(): Promise<void> {
  const recording = current();
  if (recording?.pausedAt !== null) return;
  announce('error', t('tracker.lost'));
  await save({
    ...recording,
    pausedAt: silentSince(recording, recording.points) ?? Date.now(),
    lostLocation: true,
  });
  await locationSource.stop();
}

let work: Promise<unknown> = Promise.resolve();

/** Steps run one after another, so that a fix can't be stored into a recording that has just ended. */
function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = work.then(step);
  work = result.catch(() => undefined);
  return result;
}

async function addFixes(fixes: Fix[]): Promise<void> {
  const recording = current();
  if (!recording || recording.pausedAt !== null) return;
  const { points, route, type, pauses, startedAt } = recording;
  const firstChunk = Math.floor(points.length / CHUNK_POINTS);
  const usable = [...fixes].sort((a, b) => a.t - b.t).map(toRoutePoint);
  for (const point of usable) {
    if (
      !point ||
      point[2] < (points.at(-1)?.[2] ?? startedAt - MIN_FIX_GAP_MS) + MIN_FIX_GAP_MS ||
      point[2] > startedAt + DAY_MS
    )
      continue;
    points.push(point);
    extendRoute(route, type, point, pauses);
  }
  recordingStore.setState({ recording: { ...recording, weakSignal: !usable.at(-1) } });
  for (let chunk = firstChunk; chunk * CHUNK_POINTS < points.length; chunk++)
    await AsyncStorage.setItem(
      `${headKey(recording.userId)}:${chunk}`,
      JSON.stringify(points.slice(chunk * CHUNK_POINTS, (chunk + 1) * CHUNK_POINTS)),
    );
}

async function clear(): Promise<void> {
  await locationSource.stop();
  const userId = current()?.userId;
  if (userId) await AsyncStorage.multiRemove([...(await chunkKeys(userId)), headKey(userId)]);
  recordingStore.setState({ recording: null });
}

/** The signed-in account's GPS recording. It outlives the screen, the app and a sign-out. */
export const recorder = {
  /** Call it once, as the app loads and before the sign-in is read. */
  open(): Promise<void> {
    locationSource.listen({
      onFixes: (fixes) => inTurn(() => addFixes(fixes)),
      onLost: () => void inTurn(loseLocation),
    });
    // Access can end while the app is away.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') inTurn(matchLocation).catch(recorder.pause);
    });
    // A fix that started the app waits here, until it is known whose it is.
    const accountKnown = new Promise<void>((resolve) =>
      signInStore.subscribe(({ tokens }, before) => {
        if (before.tokens === undefined) resolve();
        else if (tokens?.userId !== before.tokens?.userId) inTurn(followAccount).catch(recorder.pause);
      }),
    );
    return inTurn(() => accountKnown.then(followAccount));
  },
  start: (type: GpsType): Promise<void> =>
    inTurn(async () => {
      const userId = signedInAs();
      if (!userId || current()) return;
      const startedAt = Date.now();
      await locationSource.start();
      await save({
        clientId: randomUUID(),
        userId,
        type,
        startedAt,
        pauses: [],
        pausedAt: null,
        lostLocation: false,
        points: [],
        route: { distanceM: 0, lines: [] },
        weakSignal: false,
      });
    }),
  pause: (): Promise<void> => inTurn(pause),
  resume: (): Promise<void> =>
    inTurn(async () => {
      const recording = current();
      if (!recording?.pausedAt) return;
      const resumedAt = Date.now();
      await locationSource.start();
      await save({
        ...recording,
        pausedAt: null,
        lostLocation: false,
        pauses: [...recording.pauses, [recording.pausedAt, resumedAt]],
      });
    }),
  discard: (): Promise<void> => inTurn(clear),
};

export function secondsOf({ startedAt, pausedAt, pauses }: Recording, now: number): number {
  return Math.max(0, movingSeconds(startedAt, Math.min(pausedAt ?? now, startedAt + DAY_MS), pauses));
}
