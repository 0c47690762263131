import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemorySqlite } from '@testing/memorySqlite';
import { getTableName } from 'drizzle-orm';

import { openDatabase } from './database';
import { listPages } from './pageRepository';
import { TABLES } from './tables';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../testing/databases');
const SAMPLE_PAPER_ID = '00000000-0000-4000-8000-000000000002';

async function loadSample(fileName: string) {
  const connection = await createMemorySqlite().open(fileName);
  await connection.execute(readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8'), []);
  return connection;
}

describe.each(readdirSync(SAMPLE_DIRECTORY))('the sample %s', (fileName) => {
  test('keeps its rows in every table, with every current column', async () => {
    const connection = await loadSample(fileName);
    const expectedCounts = new Map<string, unknown>();
    for (const [name] of await connection.execute('select name from sqlite_master where type = ?', [
      'table',
    ])) {
      expectedCounts.set(
        String(name),
        (await connection.execute(`select count(*) from ${name}`, []))[0]![0],
      );
    }

    const { reader } = await openDatabase(connection);
    for (const table of TABLES) {
      const rows = await reader.select().from(table);
      expect(rows).toHaveLength(Number(expectedCounts.get(getTableName(table)) ?? 0));
    }
  });

  test('opens its paper with the touch-up and the pending job', async () => {
    const { reader } = await openDatabase(await loadSample(fileName));
    expect(await listPages(reader, SAMPLE_PAPER_ID)).toMatchObject([
      { status: 'done', strokes: [{ tool: 'erase', width: 0.02, points: [{ x: 0.25, y: 0.5 }] }] },
      { status: 'pending', hasLocalJob: true },
    ]);
  });
});
