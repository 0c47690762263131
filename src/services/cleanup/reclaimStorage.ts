import AsyncStorage from '@react-native-async-storage/async-storage';
import { isSameDay } from 'date-fns/isSameDay';

import { deleteObsoletePendingBlanks } from '@/database/pendingBlankRepository';

import { deleteUnusedPageSources } from '../scans/savedPages';
import type { Workspace } from '../workspace';
import { purgeDeletedRows } from './purge';
import { deleteUnusedImages } from './unusedImages';

const LAST_RUN_KEY = 'storageReclaimedAt';

/** Deletes the rows and images that nothing needs, unless that was done on the day of `now`. */
export async function reclaimStorage(workspace: Workspace, now: Date): Promise<void> {
  const lastRunAt = await AsyncStorage.getItem(LAST_RUN_KEY);
  if (lastRunAt && isSameDay(lastRunAt, now)) return;
  await purgeDeletedRows(workspace, now);
  await deleteUnusedPageSources(workspace);
  await workspace.database.write(deleteObsoletePendingBlanks);
  await workspace.jobs.deleteUnusedJobs();
  await deleteUnusedImages(workspace, now);
  await AsyncStorage.setItem(LAST_RUN_KEY, now.toISOString());
}
