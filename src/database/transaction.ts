import type { SqliteConnection } from '@/platform/sqlite';

/** Commits the statements of `work`, or rolls them back and rethrows its error. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin', []);
  try {
    const result = await work();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the failure of this would hide the cause.
    await connection.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}
