import { EMPTY_FILTER, type MistakeFilter } from '@/domain/mistake';
import {
  getMistakeCounts,
  listMistakeReferences,
  loadNotebook,
} from '@/services/mistakes/mistakes';
import { getDueSummary, getProgress, listDueMistakeIds } from '@/services/mistakes/practice';
import { countMistakesByTag, listTags } from '@/services/mistakes/tags';
import type { Storage } from '@/services/storage';

import { measureMedianDuration } from '../measureMedianDuration';
import type { ControlContext } from './context';

function loadFirstPage(storage: Storage, changes: Partial<MistakeFilter>): Promise<unknown> {
  const filter = { ...EMPTY_FILTER, ...changes };
  return loadNotebook(storage, { filter, collapsedSubjects: [], limit: 40 });
}

/** The reads behind the notebook's screens. Each runs one or more SQL statements. */
const QUERIES = {
  list: (storage) => loadFirstPage(storage, {}),
  'filter by tag': (storage, tagIds) => loadFirstPage(storage, { tagIds }),
  'filter by new': (storage) => loadFirstPage(storage, { mastery: 'new' }),
  'filter by practising': (storage) => loadFirstPage(storage, { mastery: 'practising' }),
  'filter by mastered': (storage) => loadFirstPage(storage, { mastery: 'mastered' }),
  'filter by tag and mastery': (storage, tagIds) =>
    loadFirstPage(storage, { tagIds, mastery: 'practising' }),
  'header counts': getMistakeCounts,
  'due count': (storage) => getDueSummary(storage, new Date()),
  'tag counts': countMistakesByTag,
  'select all': (storage) => listMistakeReferences(storage, EMPTY_FILTER),
  'practice queue': (storage) => listDueMistakeIds(storage, new Date()),
  'progress over 30 days': (storage) => getProgress(storage, 30, new Date()),
} satisfies Record<string, (storage: Storage, tagIds: string[]) => Promise<unknown>>;

export type NotebookQueryName = keyof typeof QUERIES;

/** Runs a query `runCount` times and returns its median duration in milliseconds. */
export async function timeNotebookQuery(
  { workspace }: ControlContext,
  name: NotebookQueryName,
  runCount: number,
): Promise<number> {
  const tagIds = (await listTags(workspace)).slice(0, 1).map(({ id }) => id);
  return measureMedianDuration(() => QUERIES[name](workspace, tagIds), runCount);
}
