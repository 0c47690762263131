import { Device, dropRequest, syncInOrder, type Interceptor } from '@testing/devices';
import { startTestServer } from '@testing/server';
import {
  addAttempt,
  addFolder,
  addMistake,
  addPaper,
  addTag,
  addTouchUp,
  dumpRows,
  listLiveRows,
  renamePaper,
} from '@testing/syncedRows';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { deleteMistakes, updateMistake } from '@/database/mistakeRepository';
import { syncedTables } from '@/database/schema';

import { findPage } from '../pages/pages';
import { deleteFolder } from '../papers/folders';
import { deletePapers, movePapers } from '../papers/papers';

const SEED = 20270110;
const OPERATION_COUNT = 1000;
const NAMES = ['Algebra', 'Geometry', 'Finals', 'Homework'];

const server = startTestServer();
const randomIntegers = fc.sample(fc.noBias(fc.nat()), {
  seed: SEED,
  numRuns: 20 * OPERATION_COUNT,
});
const deletedPaperIds = new Set<string>();
const createdPaperIds = new Set<string>();

function pickRandomItem<Item>(items: readonly Item[]): Item | undefined {
  return items[randomIntegers.pop()! % items.length];
}

type Operation = (device: Device) => Promise<unknown>;

/** Returns an operation on a random live row, which does nothing while the table has none. */
function withRow(
  tableName: 'folders' | 'papers' | 'pages' | 'mistakes' | 'tags',
  operate: (device: Device, id: string) => Promise<unknown>,
): Operation {
  return async (device) => {
    const table = syncedTables[tableName];
    const { reader } = device.workspace.database;
    const rows = await reader
      .select({ id: table.id })
      .from(table)
      .where(eq(table.deleted, false))
      .orderBy(sql`rowid`);
    const row = pickRandomItem(rows);
    if (row) await operate(device, row.id);
  };
}

const dropResponse: Interceptor = async (route, send) => {
  await send();
  return dropRequest(route, send);
};

/** Loses one request in eight, and one response in eight. */
const sendUnreliably: Interceptor = (route, send) => {
  const outcome = pickRandomItem([0, 1, 2, 3, 4, 5, 6, 7]);
  if (outcome === 0) return dropRequest(route, send);
  return outcome === 1 ? dropResponse(route, send) : send();
};

const OPERATIONS: Operation[] = [
  (device) => device.sync(sendUnreliably),
  (device) => addFolder(device, pickRandomItem(NAMES)!),
  (device) => addTag(device, pickRandomItem(NAMES)!),
  async (device) => createdPaperIds.add((await addPaper(device, pickRandomItem(NAMES)!)).paperId),
  withRow('folders', async (device, folderId) =>
    createdPaperIds.add((await addPaper(device, pickRandomItem(NAMES)!, { folderId })).paperId),
  ),
  withRow('folders', (device, id) => deleteFolder(device.workspace, id)),
  withRow('papers', (device, id) => renamePaper(device, id, pickRandomItem(NAMES)!)),
  withRow('papers', async (device, id) => {
    const folderId = pickRandomItem(await listLiveRows(device, 'folders'))?.id ?? null;
    await movePapers(device.workspace, { paperIds: [id], folderId });
  }),
  withRow('papers', (device, id) => {
    deletedPaperIds.add(id);
    return deletePapers(device.workspace, [id]);
  }),
  withRow('pages', async (device, pageId) => {
    const page = await findPage(device.workspace, pageId);
    await addTouchUp(device, { ...page!, pageId });
  }),
  withRow('tags', (device, id) => addMistake(device, [id])),
  withRow('mistakes', addAttempt),
  withRow('mistakes', (device, id) =>
    device.write((transaction) => updateMistake(transaction, id, { note: pickRandomItem(NAMES) })),
  ),
  withRow('mistakes', (device, id) =>
    device.write((transaction) => deleteMistakes(transaction, [id])),
  ),
];

test('1,000 random operations with dropped connections converge, and lose no paper', async () => {
  const [phone, tablet] = await Device.openPair(server);
  for (let index = 0; index < OPERATION_COUNT; index += 1) {
    await pickRandomItem(OPERATIONS)!(pickRandomItem([phone, tablet])!);
  }
  await syncInOrder(phone, tablet, phone, tablet);

  expect([phone.syncState, tablet.syncState]).toEqual(['synced', 'synced']);
  expect(await dumpRows(tablet)).toEqual(await dumpRows(phone));

  const paperIds = (await listLiveRows(phone, 'papers')).map(({ id }) => id);
  const keptIds = [...createdPaperIds].filter((id) => !deletedPaperIds.has(id));
  const paperIdsOfPages = (await listLiveRows(phone, 'pages')).map(({ paperId }) => paperId);
  expect(keptIds.length).toBeGreaterThan(20);
  expect(paperIds).toEqual(expect.arrayContaining(keptIds));
  expect(paperIdsOfPages).toEqual(expect.arrayContaining(paperIds));
});
