import { desc } from 'drizzle-orm';

import { updatePage } from '@/database/pageRepository';
import { insertPaper, type NewPaper } from '@/database/paperWriter';
import { papers } from '@/database/schema';
import type { Rectangle } from '@/domain/geometry';
import type { PageImages } from '@/domain/page';
import { getImageLayers } from '@/domain/touchUp';
import { decodeImage, getImageSize } from '@/imaging/canvas';
import { readFinalImage } from '@/services/pages/finalImage';
import { storePageImages } from '@/services/pages/pageImages';
import { listPages, type Page } from '@/services/pages/pages';

import type { ControlContext } from './context';

export interface SeedPage {
  original: Uint8Array;
  /** Without it, the page is queued for erasing. */
  processed?: Uint8Array;
  spots?: Rectangle[];
}

export async function storeSeedPage(
  { workspace }: Pick<ControlContext, 'workspace'>,
  { original, processed }: SeedPage,
): Promise<PageImages> {
  const image = decodeImage(original);
  const size = getImageSize(image);
  image.dispose();
  return storePageImages(workspace, size, original, processed);
}

export async function seedPaper(
  { workspace }: Pick<ControlContext, 'workspace'>,
  paper: Partial<NewPaper>,
  pages: SeedPage[],
): Promise<{ paperId: string; pageIds: string[] }> {
  const pageImages: PageImages[] = [];
  for (const page of pages) pageImages.push(await storeSeedPage({ workspace }, page));
  const ids = await workspace.database.write(async (transaction) => {
    const { paperId, pageIds } = await insertPaper(
      transaction,
      { title: 'Math Mid-term Exam', subject: 'math', mode: 'erase', ...paper },
      pageImages,
    );
    for (const [index, pageId] of pageIds.entries()) {
      const spots = pages[index]?.spots;
      if (spots) await updatePage(transaction, pageId, { spots });
    }
    return { paperId, pageIds };
  });
  workspace.jobs.resume();
  return ids;
}

export async function listNewestPaperPages({ workspace }: ControlContext): Promise<Page[]> {
  const { reader } = workspace.database;
  const paper = await reader.select().from(papers).orderBy(desc(papers.createdAt)).get();
  return paper ? listPages(workspace, paper.id) : [];
}

/** Returns the JPEG that an export of `page` uses. */
export function readFinalPage({ workspace }: ControlContext, page: Page): Promise<Uint8Array> {
  const layers = getImageLayers(page);
  if (!layers) throw new Error(`Page ${page.id} has status ${page.status}`);
  return readFinalImage(workspace, layers);
}
