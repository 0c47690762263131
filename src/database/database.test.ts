import { createMemorySqlite } from '@testing/memorySqlite';

import { openDatabase } from './database';
import { tags } from './schema';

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
