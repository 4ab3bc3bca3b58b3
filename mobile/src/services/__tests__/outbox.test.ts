import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { RequestFailure } from '../failure';
import { Outbox, type QueuedWrite } from '../outbox';

const write = (label: string): QueuedWrite => ({
  route: 'DELETE /progress/:clientId',
  sent: { params: { clientId: label } },
  label,
  change: { type: 'undo', clientId: label },
});

const failure = (status?: number) =>
  new RequestFailure(
    'No',
    status ? { type: 'about:blank', title: '', status, code: 'no', detail: 'No' } : undefined,
  );

function setUp(failures: Error[] = [], stored = new Map<string, string>(), prefix = 'outbox:ann:') {
  const delivered: string[] = [];
  const refused: string[] = [];
  const outbox = new Outbox({
    prefix,
    storage: {
      getAllKeys: async () => [...stored.keys()].reverse(),
      multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null] as const),
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
    },
    async deliver({ label }) {
      if (failures.length > 0) throw failures.shift();
      delivered.push(label);
    },
    onRefused: ({ label }) => refused.push(label),
    exclusively: (_name, task) => task(),
  });
  return { outbox, delivered, refused, stored };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each([undefined, 401, 408, 429, 500, 503])(
  'a failure with status %s keeps the write and the order',
  async (status) => {
    const { outbox, delivered, refused } = setUp([failure(status), failure(status)]);
    await outbox.push(write('a'));
    await outbox.push(write('b'));
    await outbox.flush();
    await outbox.start();
    expect(outbox.state.getState()).toMatchObject({
      stalled: true,
      writes: [{ label: 'a' }, { label: 'b' }],
    });
    await jest.advanceTimersByTimeAsync(5000);
    expect({ delivered, refused }).toEqual({ delivered: ['a', 'b'], refused: [] });
  },
);

test('a refusal drops its write and lets the next through', async () => {
  const { outbox, delivered, refused, stored } = setUp([failure(409)]);
  await outbox.push(write('a'));
  await outbox.push(write('b'));
  await outbox.start();
  expect({ delivered, refused, left: stored.size }).toEqual({ delivered: ['b'], refused: ['a'], left: 0 });
});

test('writes survive a restart, and go out only for their own account', async () => {
  const { outbox, stored } = setUp();
  await outbox.push(write('a'));
  const other = setUp([], stored, 'outbox:bob:');
  await other.outbox.start();
  const restarted = setUp([], stored);
  await restarted.outbox.start();
  expect([other.delivered, restarted.delivered]).toEqual([[], ['a']]);
});
