import { DAY_MS, type Instant } from '@fitness/domain/rules/days';

/** Runs at real speed from wherever it was set, and never gives the same instant twice. */
export class TestClock {
  private offset = 0;
  private last = 0;

  now = (): Instant => {
    this.last = Math.max(this.last + 1, Date.now() + this.offset);
    return new Date(this.last).toISOString();
  };

  set(instant: Instant): void {
    this.offset = Date.parse(instant) - Date.now();
    this.last = 0;
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
    this.last += milliseconds;
  }

  advanceDays(days: number): void {
    this.advance(days * DAY_MS);
  }
}
