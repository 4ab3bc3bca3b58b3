import type { Route } from '@fitness/domain/schemas/api';
import type { RequestParts } from '@fitness/domain/schemas/request';
import { describe, expect, test, vi } from 'vitest';

import { testWorld } from './support/testWorld.ts';

// The app's adapters and sync, against the real backend. The mocks answer as each library's native source does.
const device = vi.hoisted(() => ({
  storage: new Map<string, string>(),
  allowed: true,
  steps: [] as { at: string; count: number; typedIn?: boolean }[],
  workouts: [] as { id: string; start: string; end: string }[],
}));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => device.storage.get(key) ?? null,
    setItem: async (key: string, value: string) => void device.storage.set(key, value),
  },
}));
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

vi.mock('react-native', () => {
  type Done = (error: unknown, result?: unknown) => void;
  const local = (instant: string) => instant.replace('Z', '+0000');
  const AppleHealthKit = {
    isAvailable: (done: Done) => done(null, true),
    initHealthKit: (_: unknown, done: Done) => done(null, true),
    getDailyStepCountSamples(
      { startDate, endDate, includeManuallyAdded = true }: Record<string, string>,
      done: Done,
    ) {
      const samples = device.steps.filter(
        ({ at, typedIn }) =>
          device.allowed && startDate! <= at && at <= endDate! && (includeManuallyAdded || !typedIn),
      );
      done(
        null,
        samples.map(({ at, count }) => ({ value: count, startDate: local(at) })),
      );
    },
    getAnchoredWorkouts: (_: unknown, done: Done) =>
      done(null, {
        data: device.workouts.map(({ id, start, end }) => ({
          id,
          tracked: true,
          start: local(start),
          end: local(end),
          duration: (Date.parse(end) - Date.parse(start)) / 1000,
        })),
      }),
  };
  return { NativeModules: { AppleHealthKit } };
});

vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  getSdkStatus: async () => 3,
  initialize: async () => true,
  requestPermission: async () => [],
  getGrantedPermissions: async () => (device.allowed ? [{ accessType: 'read', recordType: 'Steps' }] : []),
  aggregateRecord: async ({
    timeRangeFilter: { startTime, endTime },
  }: {
    timeRangeFilter: Record<string, string>;
  }) => ({
    COUNT_TOTAL: device.steps.reduce(
      (sum, { at, count, typedIn }) => sum + (startTime! <= at && at < endTime! && !typedIn ? count : 0),
      0,
    ),
  }),
  // One record a page. Summing step records would count the phone's and the watch's twice.
  async readRecords(type: string, { pageToken = '0' }) {
    if (type === 'Steps') return { records: [{ count: 7600 }, { count: 5800 }] };
    const records = device.workouts
      .slice(Number(pageToken), Number(pageToken) + 1)
      .map(({ id, start, end }) => ({ metadata: { id }, startTime: start, endTime: end }));
    return { records, pageToken: records.length > 0 ? String(Number(pageToken) + 1) : undefined };
  },
}));

describe.each(['ios', 'android'])('%s', (platform) => {
  async function setUp(goal: number) {
    Object.assign(device, { storage: new Map(), allowed: true, steps: [], workouts: [] });
    const { healthStore: store } = await import(
      `../../mobile/src/services/device/healthStore.${platform}.ts`
    );
    const { syncHealth } = await import('../../mobile/src/services/healthSync.ts');
    const world = await testWorld({ timezone: 'America/New_York' });
    const member = await world.member();
    await member.take(
      await world.challenge({ kind: 'steps', goal }),
      await world.challenge({ kind: 'workout', goal: 60 }),
    );
    await store.request();
    const push = async ({ route, sent }: { route: Route; sent: unknown }) =>
      expect((await member.attempt(route, sent as RequestParts)).status).toBe(200);
    const open = () =>
      syncHealth({
        store,
        fallback: store,
        userId: member.id,
        zone: world.timezone,
        now: world.clock.now(),
        push,
      });
    return { world, member, open };
  }

  test('check 2: 5,200 steps complete a goal of 5,000, and reopening grants nothing more', async () => {
    const { member, open } = await setUp(5000);
    device.steps = [
      { at: '2027-03-10T11:00:00.000Z', count: 5200 },
      { at: '2027-03-10T04:00:00.000Z', count: 900 },
    ];
    expect([await open(), await open()]).toEqual(['synced', 'synced']);
    device.storage.delete(`health:${member.id}`);
    await open();
    expect([await member.me(), (await member.today()).challenges[0]]).toMatchObject([
      { xp: 20, coins: 10 },
      { value: 5200, completed: true },
    ]);
  });

  test('phone and watch count once, and evening steps arrive days later', async () => {
    const { world, member, open } = await setUp(10_000);
    device.steps = [
      { at: '2027-03-10T11:00:00.000Z', count: 7600 },
      { at: '2027-03-10T11:30:00.000Z', count: 5800, typedIn: true },
    ];
    device.workouts = [
      { id: 'phone', start: '2027-03-10T10:00:00.000Z', end: '2027-03-10T10:40:00.000Z' },
      { id: 'watch', start: '2027-03-10T10:05:00.000Z', end: '2027-03-10T10:45:00.000Z' },
    ];
    await open();
    await open();
    expect((await member.today()).challenges).toMatchObject([
      { value: 7600, completed: false },
      { value: 45 },
    ]);
    expect(
      world.runtime.read(({ db }) => db.$client.prepare('select count(*) from activities').pluck().get()),
    ).toBe(2);

    device.steps.push({ at: '2027-03-11T03:00:00.000Z', count: 2500 });
    world.clock.advanceDays(3);
    await open();
    expect(await member.me()).toMatchObject({ coins: 10, lastStreakDate: '2027-03-10' });
  });

  test('a refusal leads to manual entry', async () => {
    const { open } = await setUp(5000);
    device.allowed = false;
    expect(await open()).toBe(platform === 'ios' ? 'noData' : 'manual');
  });
});
