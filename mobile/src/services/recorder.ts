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

import { recordingStore, type Recording, type RecordingHead } from '../stores/recordingStore';
import { locationSource } from './device/location';

const HEAD_KEY = 'recording';
const CHUNK_PREFIX = 'recording:';
// Each fix rewrites only the last chunk.
const CHUNK_POINTS = 200;
// Keeps a 24-hour route within what Android stores under one key.
const MIN_FIX_GAP_MS = 1900;
const LOST_AFTER_MS = 5 * MINUTE_MS;

const current = (): Recording | null => recordingStore.getState().recording;

async function save(recording: Recording): Promise<void> {
  const { points, route, weakSignal, ...head } = recording;
  await AsyncStorage.setItem(HEAD_KEY, JSON.stringify(head));
  recordingStore.setState({ recording: { ...head, points, route, weakSignal } });
}

async function restore(): Promise<void> {
  const head = JSON.parse((await AsyncStorage.getItem(HEAD_KEY)) ?? 'null') as RecordingHead | null;
  if (!head) return;
  const chunks = await AsyncStorage.multiGet(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CHUNK_PREFIX)),
  );
  const points = chunks
    .flatMap(([, json]) => JSON.parse(json ?? '[]') as RoutePoint[])
    .sort((a, b) => a[2] - b[2]);

  // The time since the app was last able to record is a pause, not exercise.
  const lastSign = Math.max(head.startedAt, points.at(-1)?.[2] ?? 0, head.pauses.at(-1)?.[1] ?? 0);
  const pausedAt = head.pausedAt ?? (Date.now() - lastSign > LOST_AFTER_MS ? lastSign : null);
  await save({
    ...head,
    pausedAt,
    points,
    route: measureRoute(head.type, points, head.pauses),
    weakSignal: false,
  });
  await (pausedAt === null ? locationSource.start() : locationSource.stop());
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
      CHUNK_PREFIX + chunk,
      JSON.stringify(points.slice(chunk * CHUNK_POINTS, (chunk + 1) * CHUNK_POINTS)),
    );
}

async function clear(): Promise<void> {
  await locationSource.stop();
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key === HEAD_KEY || key.startsWith(CHUNK_PREFIX)),
  );
  recordingStore.setState({ recording: null });
}

/** The one GPS recording on this device. It outlives the screen, and the app. */
export const recorder = {
  /** Call it once, as the app loads. */
  open(): Promise<void> {
    locationSource.onFixes((fixes) => inTurn(() => addFixes(fixes)));
    return inTurn(restore);
  },
  start: (userId: string | undefined, type: GpsType): Promise<void> =>
    inTurn(async () => {
      await clear();
      const startedAt = Date.now();
      await locationSource.start();
      await save({
        clientId: randomUUID(),
        userId,
        type,
        startedAt,
        pauses: [],
        pausedAt: null,
        points: [],
        route: { distanceM: 0, lines: [] },
        weakSignal: false,
      });
    }),
  pause: (): Promise<void> =>
    inTurn(async () => {
      const recording = current();
      if (recording) await save({ ...recording, pausedAt: recording.pausedAt ?? Date.now() });
      await locationSource.stop();
    }),
  resume: (): Promise<void> =>
    inTurn(async () => {
      const recording = current();
      if (!recording?.pausedAt) return;
      await save({
        ...recording,
        pausedAt: null,
        pauses: [...recording.pauses, [recording.pausedAt, Date.now()]],
      });
      await locationSource.start();
    }),
  discard: (): Promise<void> => inTurn(clear),
};

export function secondsOf({ startedAt, pausedAt, pauses }: Recording, now: number): number {
  return Math.max(0, movingSeconds(startedAt, Math.min(pausedAt ?? now, startedAt + DAY_MS), pauses));
}
