import { expect, onTestFinished, test, vi } from 'vitest';

import { RateCounts } from '../src/api/http/rateCounts.ts';

test("a caller's count outlasts any crowd, and starts afresh after their own minute", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const counts = new RateCounts();
  const request = (caller: string) => {
    let counted;
    counts.incr(caller, (_error, result) => (counted = result), 60_000, 30);
    return counted;
  };

  request('early');
  vi.advanceTimersByTime(30_000);
  request('caller');
  for (let other = 0; other < 10_000; other++) request(String(other));
  vi.advanceTimersByTime(40_000);
  expect(request('caller')).toEqual({ current: 2, ttl: 20_000 });
  vi.advanceTimersByTime(20_000);
  expect(request('caller')).toEqual({ current: 1, ttl: 60_000 });
});
