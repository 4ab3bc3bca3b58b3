import type { Instant } from '@fitness/domain/rules/days';

const DATE_HEADER_STEP_MS = 1000;

let behindMs = 0;
let last = 0;

export function noteServerDate(header: unknown): void {
  const server = Date.parse(String(header));
  if (server) behindMs = Math.max(0, server + DATE_HEADER_STEP_MS - Date.now());
}

/** Orders this phone's changes: never the same twice, and not behind the server, where a slow clock would lose ties. */
export function changeTime(): Instant {
  last = Math.max(last + 1, Date.now() + behindMs);
  return new Date(last).toISOString();
}
