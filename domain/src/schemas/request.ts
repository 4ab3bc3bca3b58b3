/** Any route's request, with its types forgotten. */
export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Turns a route and its parts into an HTTP method and a URL. */
export function locate(
  route: string,
  { params = {}, query = {} }: RequestParts,
): { method: string; url: string } {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return { method, url: pairs.length > 0 ? `${path}?${new URLSearchParams(pairs).toString()}` : path };
}
