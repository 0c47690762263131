import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { SyncTableName } from '@/api/sync';
import { insertAttempt } from '@/database/attemptRepository';
import { insertFolder } from '@/database/folderRepository';
import { updatePapers } from '@/database/paperRepository';
import { insertPaper } from '@/database/paperWriter';
import { mistakes, syncedTables } from '@/database/schema';
import { insertTag } from '@/database/tagRepository';
import { saveStrokes } from '@/database/touchUpRepository';
import type { Stroke } from '@/domain/touchUp';

import type { Device } from './devices';

export const STROKE: Stroke = { tool: 'erase', width: 0.02, points: [{ x: 0.25, y: 0.5 }] };

type Row<Name extends SyncTableName> = (typeof syncedTables)[Name]['$inferSelect'];

export interface TestPaper {
  paperId: string;
  pageId: string;
  originalHash: string;
}

/** Sync never decodes an image, so `content` stands in for one. */
function storeImage(device: Device, content: string): Promise<string> {
  return device.workspace.images.put(new Uint8Array(Buffer.from(content)));
}

export async function readImage(device: Device, hash: string): Promise<string> {
  return Buffer.from(await device.workspace.images.read(hash)).toString();
}

/** Adds a paper of one erased page, whose images are named after `imageName`. */
export async function addPaper(
  device: Device,
  title: string,
  { folderId, imageName = title }: { folderId?: string; imageName?: string } = {},
): Promise<TestPaper> {
  const images = {
    width: 210,
    height: 297,
    originalHash: await storeImage(device, `${imageName} original`),
    processedHash: await storeImage(device, `${imageName} blank`),
    thumbnailHash: await storeImage(device, `${imageName} thumbnail`),
  };
  const { paperId, pageIds } = await device.write((transaction) =>
    insertPaper(transaction, { title, folderId, subject: 'math', mode: 'erase' }, [images]),
  );
  return { paperId, pageId: pageIds[0]!, originalHash: images.originalHash };
}

export function renamePaper(device: Device, paperId: string, title: string): Promise<void> {
  return device.write((transaction) => updatePapers(transaction, [paperId], { title }));
}

export function addTouchUp(device: Device, { pageId, originalHash }: TestPaper): Promise<void> {
  return device.write((transaction) => saveStrokes(transaction, pageId, originalHash, [STROKE]));
}

export async function addFolder(device: Device, name: string): Promise<string> {
  return (await device.write((transaction) => insertFolder(transaction, { name, subject: null })))
    .id;
}

export async function addTag(device: Device, name: string): Promise<string> {
  const id = randomUUID();
  await device.write((transaction) => insertTag(transaction, { id, name, color: '#2447c5' }));
  return id;
}

export async function addMistake(device: Device, tagIds: string[] = []): Promise<string> {
  const id = randomUUID();
  const originalHash = await storeImage(device, 'mistake original');
  const blankHash = await storeImage(device, 'mistake blank');
  const cropRect = { x: 0, y: 0.25, width: 1, height: 0.5 };
  await device.write(async (transaction) => {
    await transaction.insert(mistakes).values({
      id,
      subject: 'math',
      cropRect,
      width: 210,
      height: 99,
      originalHash,
      blankHash,
      tagIds,
    });
  });
  return id;
}

export async function addAttempt(device: Device, mistakeId: string): Promise<string> {
  const attempt = { id: randomUUID(), correct: true, at: new Date().toISOString() };
  await device.write((transaction) => insertAttempt(transaction, mistakeId, attempt));
  return attempt.id;
}

export async function listLiveRows<Name extends SyncTableName>(
  device: Device,
  tableName: Name,
): Promise<Row<Name>[]> {
  const table = syncedTables[tableName as SyncTableName];
  const { reader } = device.workspace.database;
  const rows = await reader.select().from(table).where(eq(table.deleted, false)).orderBy(table.id);
  return rows as Row<Name>[];
}

export async function listTitles(device: Device): Promise<string[]> {
  return (await listLiveRows(device, 'papers')).map(({ title }) => title).sort();
}

/** Returns every synced row, the deleted ones too. */
export async function dumpRows(device: Device): Promise<Record<string, unknown[]>> {
  const dump: Record<string, unknown[]> = {};
  for (const [name, table] of Object.entries(syncedTables)) {
    dump[name] = await device.workspace.database.reader.select().from(table).orderBy(table.id);
  }
  return dump;
}

/** Makes the next edit newer than the last, which could otherwise fall in the same millisecond. */
export function waitForLaterTimestamp(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 5));
}
