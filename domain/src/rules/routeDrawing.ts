import type { RoutePoint } from './route.ts';

const MAX_DRAWN_POINTS = 500;
// About 100 m, so that the first steps don't fill the map.
const MIN_SPAN_DEGREES = 0.001;

/** The route's lines as x and y from 0 to 1, north up, thinned so that a long ride draws as fast as a short walk. */
export function fitToSquare(lines: readonly RoutePoint[][]): [x: number, y: number][][] {
  const stride = Math.ceil(lines.reduce((sum, line) => sum + line.length, 0) / MAX_DRAWN_POINTS);
  const [originLat = 0, originLng = 0] = lines[0]?.[0] ?? [];
  const flatten = ([lat, lng]: RoutePoint): [number, number] => [
    (((lng - originLng + 540) % 360) - 180) * Math.cos((originLat * Math.PI) / 180),
    originLat - lat,
  ];
  const flat = lines
    .filter((line, index) => line.length > 1 || index === lines.length - 1)
    .map((line) => line.filter((_, index) => index % stride === 0 || index === line.length - 1).map(flatten));

  const [xs, ys] = [flat.flat().map(([x]) => x), flat.flat().map(([, y]) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const span = Math.max(right - left, bottom - top, MIN_SPAN_DEGREES);
  return flat.map((line) =>
    line.map(([x, y]) => [0.5 + (x - (left + right) / 2) / span, 0.5 + (y - (top + bottom) / 2) / span]),
  );
}
