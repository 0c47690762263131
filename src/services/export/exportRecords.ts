import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { countRemainingExports, type ExportRecord } from '@/domain/exportQuota';

/** One key for the device, so that signing out does not reset the allowance. */
const STORAGE_KEY = 'exportRecords';
const MAX_RECORD_COUNT = 200;

export async function listExportRecords(): Promise<ExportRecord[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function getRemainingExportCount(): Promise<number> {
  return countRemainingExports(await listExportRecords(), new Date());
}

export async function addExportRecords(
  fields: Omit<ExportRecord, 'id' | 'at'>,
  exportCount: number,
): Promise<void> {
  const at = new Date().toISOString();
  const added = Array.from({ length: exportCount }, () => ({ ...fields, id: randomUUID(), at }));
  const records = [...(await listExportRecords()), ...added].slice(-MAX_RECORD_COUNT);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(records));
}
