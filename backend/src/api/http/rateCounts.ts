import type { FastifyRateLimitStore } from '@fastify/rate-limit';
import { MINUTE_MS } from '@fitness/domain/rules/days';

/**
 * One route's requests in each caller's current minute. The plugin's own store holds 5,000 callers: past that it
 * forgets counts, and its evictions fill the heap.
 */
export class RateCounts implements FastifyRateLimitStore {
  private readonly minutes = new Map<string, { count: number; endsAt: number }>();
  private sweepAt = 0;

  incr: FastifyRateLimitStore['incr'] = (caller, done) => {
    const now = performance.now();
    if (now >= this.sweepAt) {
      for (const [key, { endsAt }] of this.minutes) if (endsAt <= now) this.minutes.delete(key);
      this.sweepAt = now + MINUTE_MS;
    }
    let minute = this.minutes.get(caller);
    if (!minute || minute.endsAt <= now)
      this.minutes.set(caller, (minute = { count: 0, endsAt: now + MINUTE_MS }));
    done(null, { current: ++minute.count, ttl: Math.floor(minute.endsAt - now) });
  };

  child(): RateCounts {
    return new RateCounts();
  }
}
