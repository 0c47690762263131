import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Account } from '@/api/account';
import type { SyncTableName } from '@/api/sync';

/** The account that owns this database: one row, or none while the owner is a guest. */
export const accounts = sqliteTable('accounts', {
  profile: text({ mode: 'json' }).$type<Account>().notNull(),
  /** The `since` of the next pull. */
  cursor: text().notNull().default(''),
  lastSyncedAt: text(),
});

/** Ids that the server has purged, kept until the pull that reported them is complete. */
export const tombstones = sqliteTable(
  'tombstones',
  { table: text().$type<SyncTableName>().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.table, table.id] })],
);
