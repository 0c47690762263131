import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { expoSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('closing waits for a running statement', async () => {
  const calls: string[] = [];
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync: async () => [[1]] }),
    finalizeAsync: async () => calls.push('finalize'),
  };
  const database = {
    prepareAsync: async () => statement,
    closeAsync: async () => calls.push('close'),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);

  const connection = await expoSqlite.open('test.db');
  await Promise.all([connection.execute('select 1', []), connection.close()]);

  expect(calls).toEqual(['finalize', 'close']);
});
