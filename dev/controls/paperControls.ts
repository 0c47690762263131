import { findOrCreateFolder } from '@/database/folderRepository';
import { insertPaper } from '@/database/paperWriter';
import type { ExportRecord } from '@/domain/exportQuota';
import { SUBJECTS, type Subject } from '@/domain/subject';
import type { OutputChannel } from '@/platform/output';
import { addExportRecords, listExportRecords } from '@/services/export/exportRecords';
import { listFolderSummaries, saveFolder } from '@/services/papers/folders';
import { getPaperTotals, listPapers } from '@/services/papers/papers';

import type { Delivery, FakeOutputBehavior } from '../fakes/fakeOutput';
import { measureMedianDuration } from '../measureMedianDuration';
import type { ControlContext } from './context';
import { storeSeedPage, type SeedPage } from './pageControls';

const QUERY_RUN_COUNT = 9;

export async function seedFolder(
  { workspace }: Pick<ControlContext, 'workspace'>,
  name: string,
  subject: Subject | null = null,
): Promise<string> {
  return (await saveFolder(workspace, { name, subject })).id;
}

/** Records `exportCount` free exports made now. */
export function seedExportRecords(_context: unknown, exportCount: number): Promise<void> {
  return addExportRecords({ kind: 'pdf', hd: false, watermark: true }, exportCount);
}

export function readExportRecords(): Promise<ExportRecord[]> {
  return listExportRecords();
}

export function listDeliveries({ platform }: ControlContext): Delivery[] {
  return platform.output.deliveries;
}

export function setOutputBehavior(
  { platform }: ControlContext,
  channel: OutputChannel,
  behavior: FakeOutputBehavior,
): void {
  platform.output.behaviors[channel] = behavior;
}

/** Inserts `paperCount` papers that share one page's images, spread over folders and subjects. */
export async function seedManyPapers(
  context: ControlContext,
  paperCount: number,
  page: SeedPage,
): Promise<void> {
  const images = await storeSeedPage(context, page);
  await context.workspace.database.write(async (transaction) => {
    for (let index = 0; index < paperCount; index += 1) {
      const folderId = await findOrCreateFolder(transaction, [`Folder ${index % 12}`]);
      const subject = SUBJECTS[index % SUBJECTS.length] ?? 'other';
      const title = index % 2 === 0 ? `Unit test ${index}` : `期中试卷 ${index}`;
      await insertPaper(transaction, { title, subject, folderId, mode: 'erase' }, [images, images]);
    }
  });
}

/** Returns the median duration, in milliseconds, of each query of the Papers tab. */
export async function measurePaperQueries({
  workspace,
}: ControlContext): Promise<Record<string, number>> {
  const queries = {
    'first 60 rows': () => listPapers(workspace, {}, 60),
    'subject filter': () => listPapers(workspace, { subject: 'math' }, 60),
    'English search': () => listPapers(workspace, { search: 'UNIT 1' }, 60),
    'Chinese search': () => listPapers(workspace, { search: '期中' }, 60),
    'folder tiles': () => listFolderSummaries(workspace),
    totals: () => getPaperTotals(workspace),
  };
  const medians: Record<string, number> = {};
  for (const [name, runQuery] of Object.entries(queries)) {
    medians[name] = await measureMedianDuration(runQuery, QUERY_RUN_COUNT);
  }
  return medians;
}

/** Inserts one paper that has `page` repeated `pageCount` times. */
export async function seedRepeatedPage(
  context: ControlContext,
  page: SeedPage,
  pageCount: number,
): Promise<{ paperId: string }> {
  const images = await storeSeedPage(context, page);
  const paper = { title: 'Workbook', subject: 'math', mode: 'erase' } as const;
  return context.workspace.database.write((transaction) =>
    insertPaper(transaction, paper, Array(pageCount).fill(images)),
  );
}
