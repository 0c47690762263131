import type { LayoutDocument } from '@/api/word';
import type { Job } from '@/database/jobRepository';
import * as layoutRepository from '@/database/layoutRepository';
import type { PageStatus, PaperMode } from '@/domain/page';
import { getImageLayers } from '@/domain/touchUp';

import { readFinalImage } from '../pages/finalImage';
import { listPages, type Page } from '../pages/pages';
import type { Storage } from '../storage';
import type { Workspace } from '../workspace';
import { replaceParagraphs, type ParagraphsById } from './layoutTree';

/** The server refuses to sync a larger layout document. */
const MAX_LAYOUT_BYTES = 1_000_000;

export type HandwritingChoice = 'erase' | 'keep';

export interface WordPage {
  page: Page;
  status: PageStatus | 'unconverted' | 'noText';
  /** Also true while a page is being converted again. */
  hasLayout: boolean;
  job: Job | null;
}

function getStatus(hasLayout: boolean, job: Job | null): WordPage['status'] {
  if (!job) return hasLayout ? 'done' : 'unconverted';
  return job.failure === 'noText' ? 'noText' : job.status;
}

export async function listWordPages(storage: Storage, paperId: string): Promise<WordPage[]> {
  const pages = await listPages(storage, paperId);
  const states = await layoutRepository.listLayoutStates(storage.database.reader, paperId);
  return pages.map((page) => {
    const { hasLayout = false, job = null } = states.find(({ pageId }) => pageId === page.id) ?? {};
    return { page, status: getStatus(hasLayout, job), hasLayout, job };
  });
}

export function findLayout({ database }: Storage, pageId: string): Promise<LayoutDocument | null> {
  return layoutRepository.findLayout(database.reader, pageId);
}

/** Notes are kept for their handwriting, and a downloaded paper has none. */
export function getDefaultChoice(mode: PaperMode): HandwritingChoice {
  return mode === 'notes' || mode === 'download' ? 'keep' : 'erase';
}

async function createRequest(
  storage: Storage,
  page: Page,
  mode: PaperMode,
  choice: HandwritingChoice,
): Promise<layoutRepository.LayoutRequest> {
  const request = { pageId: page.id, originalDigest: page.originalHash };
  const blank = mode === 'erase' && choice === 'erase' ? getImageLayers(page) : null;
  if (blank) {
    const inputDigest = await storage.images.put(await readFinalImage(storage, blank));
    return { ...request, jobKind: 'ocrWord', inputDigest };
  }
  const jobKind = choice === 'erase' ? 'eraseAndOcrWord' : 'ocrWord';
  return { ...request, jobKind, inputDigest: page.originalHash };
}

export interface Conversion {
  pages: Page[];
  mode: PaperMode;
  choice: HandwritingChoice;
}

/** Queues recognition. A page that is already erased is read with its touch-ups. */
export async function convertPages(workspace: Workspace, conversion: Conversion): Promise<void> {
  const requests: layoutRepository.LayoutRequest[] = [];
  for (const page of conversion.pages) {
    requests.push(await createRequest(workspace, page, conversion.mode, conversion.choice));
  }
  await workspace.database.write(async (transaction) => {
    for (const request of requests) await layoutRepository.saveLayoutRequest(transaction, request);
  });
  workspace.jobs.resume();
}

export async function retryConversion({ jobs }: Workspace, { job }: WordPage): Promise<void> {
  if (job) await jobs.retry(job.kind, job.imageHash);
}

/** Stops waiting for the page's job, so that its previous layout stays. */
export function cancelConversion({ database }: Storage, pageId: string): Promise<void> {
  return database.write((transaction) => layoutRepository.deleteLayoutRequest(transaction, pageId));
}

/** Writes edited paragraphs into the stored layout, and keeps every other paragraph as stored. */
export function saveParagraphs(
  { database }: Storage,
  pageId: string,
  paragraphs: ParagraphsById,
): Promise<void> {
  return database.write(async (transaction) => {
    const storedLayout = await layoutRepository.findLayout(transaction, pageId);
    // The page was retaken or purged on another device.
    if (!storedLayout) return;
    const layout = replaceParagraphs(storedLayout, paragraphs);
    const byteCount = new TextEncoder().encode(JSON.stringify(layout)).length;
    if (byteCount > MAX_LAYOUT_BYTES) {
      throw new Error(`Layout of page ${pageId} has ${byteCount} bytes, over ${MAX_LAYOUT_BYTES}`);
    }
    await layoutRepository.updateLayout(transaction, pageId, layout);
  });
}
