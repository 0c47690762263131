import { NetworkError } from '@/api/apiError';
import { exportDocx, type LayoutDocument } from '@/api/word';

import { reportProgress, type BuildContext } from '../export/buildContext';
import { findPaper } from '../papers/papers';
import type { Workspace } from '../workspace';
import {
  convertPages,
  findLayout,
  getDefaultChoice,
  listWordPages,
  retryConversion,
  type WordPage,
} from './wordPages';

const POLL_INTERVAL_MS = 250;
/** The share of the progress bar that recognition takes. */
const RECOGNITION_PROGRESS = 0.9;

/** `pageNumber` is the page that failed, or null when no page has text. */
export class WordExportError extends Error {
  constructor(readonly pageNumber: number | null) {
    super(pageNumber === null ? 'No page has text' : `Recognition of page ${pageNumber} failed`);
    this.name = 'WordExportError';
  }
}

/** The job queue cannot convert the remaining pages for now. It continues by itself later. */
export class ConversionPausedError extends Error {
  constructor(readonly reason: 'rateLimited' | 'unauthorized') {
    super(`The job queue is paused with reason=${reason}`);
    this.name = 'ConversionPausedError';
  }
}

function isUnfinished({ status }: WordPage): boolean {
  return status === 'pending' || status === 'processing';
}

async function startMissingConversions(workspace: Workspace, paperId: string): Promise<void> {
  const paper = await findPaper(workspace, paperId);
  if (!paper) throw new Error(`Paper ${paperId} does not exist`);
  const wordPages = await listWordPages(workspace, paperId);
  for (const wordPage of wordPages) {
    if (wordPage.status === 'failed' && !wordPage.hasLayout) {
      await retryConversion(workspace, wordPage);
    }
  }
  const pages = wordPages.filter(({ status }) => status === 'unconverted').map(({ page }) => page);
  await convertPages(workspace, { pages, mode: paper.mode, choice: getDefaultChoice(paper.mode) });
}

async function waitForConversions(
  workspace: Workspace,
  paperId: string,
  context: BuildContext,
): Promise<WordPage[]> {
  for (;;) {
    const wordPages = await listWordPages(workspace, paperId);
    const failedPage = wordPages.find(({ status, hasLayout }) => status === 'failed' && !hasLayout);
    if (failedPage) throw new WordExportError(failedPage.page.index + 1);
    const unfinishedCount = wordPages.filter(isUnfinished).length;
    await reportProgress(context, RECOGNITION_PROGRESS * (1 - unfinishedCount / wordPages.length));
    if (unfinishedCount === 0) return wordPages;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const { pauseReason } = workspace.jobs.store.getState();
    if (pauseReason === 'offline') throw new NetworkError('The job queue is offline');
    // A page that is already submitted finishes despite the rate limit.
    const hasPendingPage = wordPages.some(({ status }) => status === 'pending');
    if (pauseReason === 'unauthorized' || (pauseReason === 'rateLimited' && hasPendingPage)) {
      throw new ConversionPausedError(pauseReason);
    }
  }
}

/** Returns the paper as one .docx with its saved edits. Pages without text are left out. */
export async function buildPaperDocx(
  workspace: Workspace,
  paperId: string,
  context: BuildContext,
): Promise<Uint8Array> {
  await startMissingConversions(workspace, paperId);
  const layouts: LayoutDocument[] = [];
  for (const { page } of await waitForConversions(workspace, paperId, context)) {
    const layout = await findLayout(workspace, page.id);
    if (layout) layouts.push(layout);
  }
  if (layouts.length === 0) throw new WordExportError(null);
  return exportDocx(workspace.api, layouts, context.signal);
}
