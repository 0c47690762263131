import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { normalizeName } from '@/domain/names';
import type { Subject } from '@/domain/subject';

import type { Executor } from './database';
import { folders, papers } from './schema';
import { REPAIR_VERSION } from './sync/repairs';

export interface FolderFields {
  name: string;
  subject: Subject | null;
}

export interface Folder extends FolderFields {
  id: string;
}

export function listFolders(executor: Executor): Promise<Folder[]> {
  return executor
    .select({ id: folders.id, name: folders.name, subject: folders.subject })
    .from(folders)
    .where(eq(folders.deleted, false))
    .orderBy(folders.createdAt, folders.name);
}

export async function insertFolder(transaction: Executor, fields: FolderFields): Promise<Folder> {
  const folder = { ...fields, id: randomUUID() };
  await transaction.insert(folders).values(folder);
  return folder;
}

/** Returns the id of a folder that has any of `names`, creating one with the first if none has. */
export async function findOrCreateFolder(
  transaction: Executor,
  names: readonly string[],
): Promise<string> {
  const keys = names.map(normalizeName);
  const existing = await listFolders(transaction);
  const match = existing.find((folder) => keys.includes(normalizeName(folder.name)));
  if (match) return match.id;
  const [name] = names;
  if (name === undefined) throw new Error('findOrCreateFolder requires at least one name');
  return (await insertFolder(transaction, { name, subject: null })).id;
}

export async function updateFolder(
  transaction: Executor,
  folderId: string,
  fields: FolderFields,
): Promise<void> {
  await transaction.update(folders).set(fields).where(eq(folders.id, folderId));
}

/** Marks the folder as deleted and moves its papers to Unfiled. */
export async function softDeleteFolder(transaction: Executor, folderId: string): Promise<void> {
  await transaction.update(folders).set({ deleted: true }).where(eq(folders.id, folderId));
  // The move is a side effect, so it must not beat another device's edit or deletion of a paper.
  await transaction
    .update(papers)
    .set({ folderId: null, ...REPAIR_VERSION })
    .where(and(eq(papers.folderId, folderId), eq(papers.deleted, false)));
}
