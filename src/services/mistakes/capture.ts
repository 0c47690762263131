import { randomUUID } from 'expo-crypto';

import { clearDraft } from '@/database/draftRepository';
import {
  findLatestSubject,
  insertMistake,
  listPaperMistakes,
  type NewMistake,
} from '@/database/mistakeRepository';
import { listPages } from '@/database/pageRepository';
import { enqueueBlank } from '@/database/pendingBlankRepository';
import type { Rectangle, Size } from '@/domain/geometry';
import type { PaperMode } from '@/domain/page';
import type { QuestionBox } from '@/domain/questionBoxes';
import type { Subject } from '@/domain/subject';
import { getImageLayers, type ImageLayers } from '@/domain/touchUp';
import { decodeImage } from '@/imaging/canvas';
import { cropToJpeg, getPixelRegion } from '@/imaging/crop';
import { withDisposal } from '@/imaging/drawing';
import { whitenPaper } from '@/imaging/whitenPaper';

import { readFinalImage } from '../pages/finalImage';
import { findPaper } from '../papers/papers';
import { renderInForeground } from '../renderInForeground';
import { straightenDraft } from '../scans/draft';
import type { Storage } from '../storage';
import type { Workspace } from '../workspace';
import { getDetailColumns } from './mistakes';

/** In the other modes, a page's processed image still has its handwriting. */
const MODES_WITH_BLANK: PaperMode[] = ['erase', 'download'];
const FIRST_SUBJECT: Subject = 'math';

export interface CropPage extends Size {
  /** Null for a page of the scan draft. */
  pageId: string | null;
  originalHash: string;
  /** Null if the page has to be erased first. */
  blank: ImageLayers | null;
  /** The questions on this page that are already in the notebook. */
  savedRegions: Rectangle[];
}

export interface CropSource {
  subject: Subject;
  pages: CropPage[];
  /** True if the pages are the scan draft, which saving replaces. */
  isDraft: boolean;
}

export type MarkedQuestion = Omit<QuestionBox, 'id'>;

export async function loadPaperSource(storage: Storage, paperId: string): Promise<CropSource> {
  const { reader } = storage.database;
  const paper = await findPaper(storage, paperId);
  if (!paper) throw new Error(`Paper ${paperId} does not exist`);
  const savedMistakes = await listPaperMistakes(reader, paperId);
  const pages = (await listPages(reader, paperId)).map((page) => ({
    pageId: page.id,
    width: page.width,
    height: page.height,
    originalHash: page.originalHash,
    blank: MODES_WITH_BLANK.includes(paper.mode) ? getImageLayers(page) : null,
    savedRegions: savedMistakes
      .filter(({ sourcePageId }) => sourcePageId === page.id)
      .map(({ cropRect }) => cropRect),
  }));
  return { subject: paper.subject, pages, isDraft: false };
}

export async function loadDraftSource(workspace: Workspace): Promise<CropSource> {
  const pages = (await straightenDraft(workspace)).map(({ width, height, originalHash }) => ({
    pageId: null,
    width,
    height,
    originalHash,
    blank: null,
    savedRegions: [],
  }));
  const subject = (await findLatestSubject(workspace.database.reader)) ?? FIRST_SUBJECT;
  return { subject, pages, isDraft: true };
}

/** Cuts `questions` from both versions of `page`, stores the crops and returns their rows. */
async function cutQuestions(
  storage: Storage,
  page: CropPage,
  questions: (MarkedQuestion & { createdAt: string })[],
): Promise<NewMistake[]> {
  const originalBytes = await storage.images.read(page.originalHash);
  const blankBytes = page.blank && (await readFinalImage(storage, page.blank));
  const crops = await renderInForeground(() =>
    withDisposal((track) => {
      const answered = track(whitenPaper(track(decodeImage(originalBytes))));
      const blank = blankBytes && track(decodeImage(blankBytes));
      return questions.map((question) => {
        const size = getPixelRegion(question.region, page);
        const answeredJpeg = cropToJpeg(answered, question.region, size);
        const blankJpeg = blank && cropToJpeg(blank, question.region, size);
        return { question, size, answeredJpeg, blankJpeg };
      });
    }),
  );
  const rows: NewMistake[] = [];
  for (const { question, size, answeredJpeg, blankJpeg } of crops) {
    rows.push({
      ...getDetailColumns(question.details),
      id: randomUUID(),
      createdAt: question.createdAt,
      sourcePageId: page.pageId,
      cropRect: question.region,
      width: size.width,
      height: size.height,
      originalHash: await storage.images.put(answeredJpeg),
      blankHash: blankJpeg && (await storage.images.put(blankJpeg)),
    });
  }
  return rows;
}

/** Saves each question as a mistake, all or none, and returns the ids in page order. */
export async function createMistakes(
  workspace: Workspace,
  { pages, isDraft }: CropSource,
  questions: MarkedQuestion[],
): Promise<string[]> {
  // The notebook lists the newest first, so the first question gets the latest timestamp.
  const now = Date.now();
  const datedQuestions = questions.map((question, index) => ({
    ...question,
    createdAt: new Date(now - index).toISOString(),
  }));
  const entries: { row: NewMistake; imageHash: string }[] = [];
  for (const [index, page] of pages.entries()) {
    const pageQuestions = datedQuestions.filter(({ pageIndex }) => pageIndex === index);
    if (pageQuestions.length === 0) continue;
    const rows = await cutQuestions(workspace, page, pageQuestions);
    entries.push(...rows.map((row) => ({ row, imageHash: page.originalHash })));
  }
  await workspace.database.write(async (transaction) => {
    if (isDraft) await clearDraft(transaction);
    for (const { row, imageHash } of entries) {
      await insertMistake(transaction, row);
      if (row.blankHash) continue;
      await enqueueBlank(transaction, { mistakeId: row.id, imageHash, region: row.cropRect });
    }
  });
  workspace.jobs.resume();
  return entries.map(({ row }) => row.id);
}
