import { randomUUID } from 'expo-crypto';
import { eq, inArray } from 'drizzle-orm';

import type { ScanMode } from '@/domain/page';
import type { Sheet } from '@/domain/scan';

import type { Executor } from './database';
import { draftSheets } from './schema';

export type DraftSheet = typeof draftSheets.$inferSelect;

export function listDraftSheets(executor: Executor): Promise<DraftSheet[]> {
  return executor.select().from(draftSheets).orderBy(draftSheets.index);
}

export async function insertDraftSheet(
  transaction: Executor,
  sheet: Sheet & Pick<DraftSheet, 'index' | 'mode'>,
): Promise<void> {
  await transaction.insert(draftSheets).values({ ...sheet, id: randomUUID() });
}

export async function updateDraftSheet(
  transaction: Executor,
  sheetId: string,
  changes: Partial<DraftSheet>,
): Promise<void> {
  await transaction.update(draftSheets).set(changes).where(eq(draftSheets.id, sheetId));
}

export async function updateDraftMode(transaction: Executor, mode: ScanMode): Promise<void> {
  await transaction.update(draftSheets).set({ mode });
}

export async function deleteDraftSheets(transaction: Executor, sheetIds: string[]): Promise<void> {
  await transaction.delete(draftSheets).where(inArray(draftSheets.id, sheetIds));
}

export async function clearDraft(transaction: Executor): Promise<void> {
  await transaction.delete(draftSheets);
}
