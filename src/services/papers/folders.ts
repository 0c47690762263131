import type { Executor } from '@/database/database';
import * as folderRepository from '@/database/folderRepository';
import { listFolderPreviews } from '@/database/paperRepository';
import { MAX_FOLDER_NAME_LENGTH, validateName } from '@/domain/names';
import type { Subject } from '@/domain/subject';

import type { Storage } from '../storage';

export type Folder = folderRepository.Folder;
export type FolderFields = folderRepository.FolderFields;

export interface FolderSummary {
  /** Null for Unfiled. */
  folder: Folder | null;
  paperCount: number;
  /** The first pages of the newest papers. */
  thumbnailHashes: string[];
}

export interface FolderInput extends FolderFields {
  /** The folder to change. Without it, a folder is created. */
  folderId?: string;
  /** Names that the interface uses for something else, such as "Unfiled". */
  reservedNames?: readonly string[];
}

export function listFolders({ database }: Storage): Promise<Folder[]> {
  return folderRepository.listFolders(database.reader);
}

/**
 * Returns the folders, then Unfiled. With a `subject`, it counts only that subject's papers and
 * omits a folder that has neither such a paper nor that subject.
 */
export async function listFolderSummaries(
  storage: Storage,
  subject?: Subject,
): Promise<FolderSummary[]> {
  const folders = await listFolders(storage);
  const previews = await listFolderPreviews(storage.database.reader, subject);
  return [...folders, null]
    .map((folder) => {
      const newest = previews.filter((preview) => preview.folderId === (folder?.id ?? null));
      return {
        folder,
        paperCount: newest[0]?.paperCount ?? 0,
        thumbnailHashes: newest.flatMap((preview) => preview.thumbnailHash ?? []),
      };
    })
    .filter(({ folder, paperCount }) => !subject || paperCount > 0 || folder?.subject === subject);
}

async function validateFolderName(transaction: Executor, input: FolderInput): Promise<string> {
  const folders = await folderRepository.listFolders(transaction);
  const otherNames = folders.filter(({ id }) => id !== input.folderId).map(({ name }) => name);
  const takenNames = [...otherNames, ...(input.reservedNames ?? [])];
  return validateName(input.name, MAX_FOLDER_NAME_LENGTH, takenNames);
}

/** Creates or changes a folder. Throws an `InvalidNameError` for an invalid name. */
export function saveFolder({ database }: Storage, input: FolderInput): Promise<Folder> {
  return database.write(async (transaction) => {
    const fields = { name: await validateFolderName(transaction, input), subject: input.subject };
    if (!input.folderId) return folderRepository.insertFolder(transaction, fields);
    await folderRepository.updateFolder(transaction, input.folderId, fields);
    return { ...fields, id: input.folderId };
  });
}

/** Deletes the folder and moves its papers to Unfiled. */
export function deleteFolder({ database }: Storage, folderId: string): Promise<void> {
  return database.write((transaction) => folderRepository.softDeleteFolder(transaction, folderId));
}
