import { ApiError } from '@/api/apiError';
import { uploadObject } from '@/api/objects';
import { getMissingHashes, pushRows, type SyncRow, type SyncRows } from '@/api/sync';
import { findAccount, saveSyncProgress } from '@/database/accountRepository';
import { acknowledgePush } from '@/database/sync/merge';
import { listDirtyRows, type DirtyRow } from '@/database/sync/syncRows';

import type { Storage } from '../storage';
import { transferImages } from './transferImages';

const MAX_BATCH_ROW_COUNT = 500;
// Far below the server's 16 MB, so that a slow connection finishes within the request timeout.
const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

export interface PushResult {
  pushedCount: number;
  /** Why some rows stayed dirty although the server was reachable. */
  failure: 'storageFull' | 'rowLimit' | 'refused' | null;
}

function splitIntoBatches(dirtyRows: DirtyRow[]): DirtyRow[][] {
  const batches: DirtyRow[][] = [];
  let characterCount = 0;
  for (const dirtyRow of dirtyRows) {
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_ROW_COUNT && characterCount < MAX_BATCH_CHARACTER_COUNT) {
      batch.push(dirtyRow);
    } else {
      batches.push([dirtyRow]);
      characterCount = 0;
    }
    characterCount += JSON.stringify(dirtyRow.row).length;
  }
  return batches;
}

function groupByTable(dirtyRows: DirtyRow[]): SyncRows {
  const rowsByTable: Record<string, SyncRow[]> = {};
  for (const { tableName, row } of dirtyRows) (rowsByTable[tableName] ??= []).push(row);
  return rowsByTable;
}

/** True if the server will refuse the same content again, however often it is sent. */
function isContentRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && [413, 422].includes(error.status);
}

function isRowLimitExceeded(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'row_limit_exceeded';
}

/**
 * Pushes the dirty rows. The server names the images that it lacks, so an interrupted upload
 * resumes where it stopped. A row that cannot be pushed stays dirty and blocks no other row.
 */
export async function pushChanges(
  { api, database, images }: Storage,
  reportUploadCount: (remainingCount: number) => void,
): Promise<PushResult> {
  const result: PushResult = { pushedCount: 0, failure: null };
  const attemptedHashes = new Set<string>();
  const blockedHashes = new Set<string>();
  const blockedPaperIds = new Set<string>();

  function blockRow(row: SyncRow): void {
    result.failure ??= 'refused';
    // Another device would show the paper without this page.
    if ('paperId' in row) blockedPaperIds.add(row.paperId);
  }

  function isBlocked(row: SyncRow): boolean {
    if (row.deleted) return false;
    if (result.failure === 'rowLimit') return true;
    const namesBlockedImage = Object.entries(row).some(
      ([key, value]) => key.endsWith('Hash') && blockedHashes.has(value as string),
    );
    return namesBlockedImage || blockedPaperIds.has(row.id);
  }

  async function uploadImage(hash: string): Promise<void> {
    attemptedHashes.add(hash);
    if (result.failure === 'storageFull' || !(await images.has(hash))) {
      blockedHashes.add(hash);
      return;
    }
    try {
      await uploadObject(api, hash, await images.read(hash));
    } catch (error) {
      if (!isContentRefused(error)) throw error;
      if (error.code === 'storage_limit_exceeded') result.failure = 'storageFull';
      blockedHashes.add(hash);
    }
  }

  async function pushBatch(candidates: DirtyRow[]): Promise<void> {
    const batch: DirtyRow[] = [];
    for (const candidate of candidates) {
      if (isBlocked(candidate.row)) blockRow(candidate.row);
      else batch.push(candidate);
    }
    if (batch.length === 0) return;
    try {
      const response = await pushRows(api, groupByTable(batch));
      await database.write(async (transaction) => {
        await acknowledgePush(transaction, batch, response);
        // If nothing else changed since the last pull, the next one can skip these rows.
        if ((await findAccount(transaction))?.cursor === response.previousCursor) {
          await saveSyncProgress(transaction, { cursor: response.cursor });
        }
      });
      result.pushedCount += batch.length;
    } catch (error) {
      const newHashes = getMissingHashes(error).filter((hash) => !attemptedHashes.has(hash));
      if (newHashes.length > 0) {
        await transferImages(newHashes, uploadImage, reportUploadCount);
        await pushBatch(batch);
      } else if (isRowLimitExceeded(error) && result.failure !== 'rowLimit') {
        // From here on only deletions are pushed, which a full account still accepts.
        result.failure = 'rowLimit';
        await pushBatch(batch);
      } else if (isContentRefused(error)) {
        await isolateRefusedRows(batch, error);
      } else {
        throw error;
      }
    }
  }

  async function isolateRefusedRows(batch: DirtyRow[], error: ApiError): Promise<void> {
    if (batch.length > 1) {
      const middleIndex = Math.floor(batch.length / 2);
      await pushBatch(batch.slice(0, middleIndex));
      await pushBatch(batch.slice(middleIndex));
      return;
    }
    for (const { tableName, row } of batch) {
      console.warn(`The server refused row ${row.id} of ${tableName}`, error);
      blockRow(row);
    }
  }

  for (const batch of splitIntoBatches(await database.write(listDirtyRows))) await pushBatch(batch);
  return result;
}
