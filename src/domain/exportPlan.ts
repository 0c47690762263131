import { getImageLayers, type ImageLayers, type Stroke } from './touchUp';

/** An export is assembled in memory, at about 1 MB for an HD page. */
export const MAX_EXPORT_PAGES = 100;

export type PageVersion = 'blank' | 'original';

/** What the user chose for the pages that have no blank version yet. */
export type UnfinishedPagePolicy = 'omit' | 'original';

interface SourcePage {
  index: number;
  originalHash: string;
  processedHash: string | null;
  strokes: Stroke[];
}

export interface SourcePaper {
  id: string;
  title: string;
  pages: readonly SourcePage[];
}

export interface PlannedPaper {
  id: string;
  title: string;
  /** `image` is the original's hash, or the layers of the blank page. */
  pages: { number: number; image: string | ImageLayers }[];
}

export interface ExportPlan {
  /** The papers that contribute a page. */
  papers: PlannedPaper[];
  pageCount: number;
  unfinishedPageCount: number;
  /** Why the export cannot start, if it cannot. */
  problem: 'undecidedPages' | 'noPages' | 'tooManyPages' | null;
}

/** Selects the image of each page. An unfinished page blocks the export until it has a policy. */
export function planExport(
  sourcePapers: readonly SourcePaper[],
  version: PageVersion,
  policy: UnfinishedPagePolicy | null,
): ExportPlan {
  const isUnfinished = (page: SourcePage) => version === 'blank' && !page.processedHash;
  const papers = sourcePapers
    .map(({ id, title, pages }) => ({
      id,
      title,
      pages: pages
        .filter((page) => !(isUnfinished(page) && policy === 'omit'))
        .map((page) => ({
          number: page.index + 1,
          image: (version === 'blank' && getImageLayers(page)) || page.originalHash,
        })),
    }))
    .filter(({ pages }) => pages.length > 0);
  const pageCount = papers.flatMap(({ pages }) => pages).length;
  const unfinishedPageCount = sourcePapers
    .flatMap(({ pages }) => pages)
    .filter(isUnfinished).length;

  function findProblem(): ExportPlan['problem'] {
    if (unfinishedPageCount > 0 && policy === null) return 'undecidedPages';
    if (pageCount === 0) return 'noPages';
    return pageCount > MAX_EXPORT_PAGES ? 'tooManyPages' : null;
  }

  return { papers, pageCount, unfinishedPageCount, problem: findProblem() };
}
