export const GPS_TYPES = ['run', 'walk', 'ride'] as const;
export type GpsType = (typeof GPS_TYPES)[number];

/** Latitude, longitude and epoch milliseconds. */
export type RoutePoint = [lat: number, lng: number, t: number];
export type Pause = [from: number, to: number];

export const MAX_PAUSES = 200;
const MAX_INACCURACY_M = 30;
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
  lastFix?: RoutePoint;
}

/** Adds one fix in place, so that a long recording costs no more for each fix than a short one. */
export function extendRoute(
  route: MeasuredRoute,
  type: GpsType,
  point: RoutePoint,
  pauses: readonly Pause[],
): void {
  const previous = route.lastFix;
  if (previous && point[2] <= previous[2]) return;
  if (pauses.some(([from, to]) => from < point[2] && point[2] < to)) return;
  route.lastFix = point;

  const continues =
    previous &&
    !pauses.some(([start, end]) => previous[2] < end && start < point[2]) &&
    (metresBetween(previous, point) / (point[2] - previous[2])) * 3600 <= MAX_KM_PER_HOUR[type];
  const line = route.lines.at(-1);
  const anchor = line?.at(-1);
  if (!line || !anchor || !continues) return void route.lines.push([point]);

  const step = metresBetween(anchor, point);
  if (step < MIN_STEP_M) return;
  route.distanceM += step;
  line.push(point);
}

/** `points` is in time order; one that repeats an earlier time is passed over. */
export function measureRoute(
  type: GpsType,
  points: readonly RoutePoint[],
  pauses: readonly Pause[],
): MeasuredRoute {
  const route: MeasuredRoute = { distanceM: 0, lines: [] };
  for (const point of points) extendRoute(route, type, point, pauses);
  return route;
}

export interface Fix {
  lat: number;
  lng: number;
  t: number;
  accuracy: number | null;
}

/** Undefined for a fix that is too vague to use, or doesn't say how vague it is. */
export function toRoutePoint({ lat, lng, t, accuracy }: Fix): RoutePoint | undefined {
  const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  return accuracy !== null && accuracy <= MAX_INACCURACY_M
    ? [rounded(lat), rounded(lng), Math.round(t)]
    : undefined;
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
