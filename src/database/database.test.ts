import { createMemorySqlite } from '@testing/memorySqlite';

import { openDatabase } from './database';
import { folders, tags } from './schema';
import { countMistakesByTag } from './tagRepository';

const TAG = { id: 'tag-1', name: 'Careless', color: '#2447c5' };

async function openTestDatabase() {
  return openDatabase(await createMemorySqlite().open('test.db'));
}

test('an edit is later than the version that it replaces, even with a clock behind it', async () => {
  const database = await openTestDatabase();
  await database.write(async (transaction) => {
    await transaction.insert(tags).values({ ...TAG, updatedAt: '2999-12-31T23:59:59.999Z' });
    await transaction.update(tags).set({ name: 'Geometry' });
  });
  const tag = await database.reader.select().from(tags).get();
  expect(tag!.updatedAt).toBe('3000-01-01T00:00:00.000Z');
});

test('an edit marks a synced row as dirty', async () => {
  const database = await openTestDatabase();
  await database.write(async (transaction) => {
    await transaction.insert(tags).values({ ...TAG, isDirty: false });
    await transaction.update(tags).set({ name: 'Geometry' });
  });
  expect(await database.reader.select().from(tags)).toMatchObject([{ isDirty: true }]);
});

test('a failed transaction leaves no row', async () => {
  const database = await openTestDatabase();
  const write = database.write(async (transaction) => {
    await transaction.insert(tags).values(TAG);
    throw new Error('interrupted');
  });
  await expect(write).rejects.toThrow('interrupted');
  expect(await database.reader.select().from(tags)).toEqual([]);
});

test('listeners are notified only of transactions that change a row', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write(async (transaction) => transaction.update(tags).set({ name: 'No rows' }));
  await database.write(async (transaction) => transaction.insert(tags).values(TAG));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('listeners receive only the tables in which a row changed', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write(async (transaction) => {
    await transaction.insert(tags).values(TAG);
    await transaction.update(folders).set({ name: 'No rows' });
  });
  expect(listener).toHaveBeenCalledWith(new Set(['tags']));
});

test('a tracking reader records the tables of built and of raw queries', async () => {
  const tableNames = new Set<string>();
  const reader = (await openTestDatabase()).createTrackingReader(tableNames);
  await reader.select().from(folders);
  await countMistakesByTag(reader);
  expect([...tableNames]).toEqual(['folders', 'mistakes']);
});

test('a write to a full disk rejects with that cause', async () => {
  const connection = await createMemorySqlite().open('test.db');
  const database = await openDatabase(connection);
  await connection.execute('pragma max_page_count = 1', []);
  const write = database.write(async (transaction) =>
    transaction.insert(tags).values({ ...TAG, name: 'x'.repeat(100_000) }),
  );
  await expect(write).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
});
