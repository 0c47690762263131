import type { SqliteConnection } from '@/platform/sqlite';

import bundle from './migrations/migrations';
import { runInTransaction } from './transaction';

// drizzle-kit names the scripts m0000, m0001 and so on, in order.
const MIGRATION_SCRIPTS: string[] = Object.values(bundle.migrations);

/**
 * Applies the drizzle-kit migrations that the database lacks, each in a transaction.
 * `user_version` counts the applied ones. drizzle's own migrator for the proxy driver needs Node.
 */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const appliedCount = Number((await connection.execute('pragma user_version', []))[0]?.[0]);
  for (const [index, script] of MIGRATION_SCRIPTS.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of script.split('--> statement-breakpoint')) {
        await connection.execute(statement, []);
      }
      await connection.execute(`pragma user_version = ${index + 1}`, []);
    });
  }
}
