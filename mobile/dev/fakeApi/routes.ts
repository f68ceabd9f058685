import type { paths } from '../../src/generated/api';

export type RouteName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export interface FakeRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string;
  signal: AbortSignal;
}

export type FakeRoutes = Partial<Record<RouteName, (request: FakeRequest<never>) => unknown>>;

/** Returns the path parameters when `requestLine`, such as "GET /plans/1", matches `routeName`. */
export function matchRoute(routeName: string, requestLine: string): Record<string, string> | null {
  const pattern = routeName.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match && { ...match.groups };
}
