export const GPS_TYPES = ['run', 'walk', 'ride'] as const;
export type GpsType = (typeof GPS_TYPES)[number];

/** Latitude, longitude and epoch milliseconds. */
export type RoutePoint = [lat: number, lng: number, t: number];
export type Pause = [from: number, to: number];

export const MIN_ACTIVITY_SECONDS = 60;
export const MIN_ACTIVITY_METRES = 50;

const MAX_KM_PER_HOUR: Record<GpsType, number> = { run: 60, walk: 60, ride: 80 };
const EARTH_RADIUS_M = 6_371_008.8;
// A phone at rest wanders a few metres; movement counts once it has left that circle.
const MIN_STEP_M = 8;

function metresBetween([lat1, lng1]: RoutePoint, [lat2, lng2]: RoutePoint): number {
  const radians = Math.PI / 180;
  const haversine = (degrees: number): number => Math.sin((degrees * radians) / 2) ** 2;
  const chord =
    haversine(lat2 - lat1) + Math.cos(lat1 * radians) * Math.cos(lat2 * radians) * haversine(lng2 - lng1);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

export interface MeasuredRoute {
  distanceM: number;
  /** A pause or an impossible jump starts a new line. */
  lines: RoutePoint[][];
}

/** `points` is in time order; one that repeats an earlier time is passed over. */
export function measureRoute(
  type: GpsType,
  points: readonly RoutePoint[],
  pauses: readonly Pause[],
): MeasuredRoute {
  const route: MeasuredRoute = { distanceM: 0, lines: [] };
  let previous: RoutePoint | undefined;

  const continues = (from: RoutePoint, to: RoutePoint): boolean =>
    !pauses.some(([start, end]) => from[2] < end && start < to[2]) &&
    (metresBetween(from, to) / (to[2] - from[2])) * 3600 <= MAX_KM_PER_HOUR[type];

  for (const point of points) {
    if (previous && point[2] <= previous[2]) continue;
    if (pauses.some(([from, to]) => from < point[2] && point[2] < to)) continue;
    const line = route.lines.at(-1);
    const anchor = line?.at(-1);
    if (line && anchor && previous && continues(previous, point)) {
      const step = metresBetween(anchor, point);
      if (step >= MIN_STEP_M) {
        route.distanceM += step;
        line.push(point);
      }
    } else {
      route.lines.push([point]);
    }
    previous = point;
  }
  return route;
}

/** The time between two epoch instants that no pause covers. */
export function movingSeconds(start: number, end: number, pauses: readonly Pause[]): number {
  let pausedMs = 0;
  let covered = start;
  for (const [from, to] of [...pauses].sort((a, b) => a[0] - b[0])) {
    pausedMs += Math.max(0, Math.min(to, end) - Math.max(from, covered));
    covered = Math.max(covered, to);
  }
  return Math.round((end - start - pausedMs) / 1000);
}

export function isTooShort({ durationS, distanceM }: { durationS: number; distanceM: number }): boolean {
  return durationS < MIN_ACTIVITY_SECONDS || distanceM < MIN_ACTIVITY_METRES;
}
