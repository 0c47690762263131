import { listPapersById, type Paper } from '@/database/paperRepository';
import type { ExportPlan, PlannedPaper } from '@/domain/exportPlan';
import { renderStandardImage } from '@/imaging/exportImage';

import { readFinalImage } from '../pages/finalImage';
import { listPages, type Page } from '../pages/pages';
import { renderInForeground } from '../renderInForeground';
import type { Storage } from '../storage';
import { buildPaperDocx } from '../word/docxExport';
import type { Workspace } from '../workspace';
import { reportProgress, type BuildContext } from './buildContext';
import type { ExportJob } from './deliverExport';
import { bundleFiles, createExportFile, type ExportFile } from './exportFile';
import { buildPagePdf } from './pagePdf';

export type ExportFormat = 'pdf' | 'jpg' | 'word';

const EXPORT_KINDS = { pdf: 'pdf', jpg: 'image', word: 'word' } as const;

export interface PaperWithPages extends Paper {
  pages: Page[];
}

export interface PaperExportRequest {
  /** The name of the file that holds every page. */
  title: string;
  plan: ExportPlan;
  format: ExportFormat;
  hd: boolean;
  isVip: boolean;
  /** Returns the watermark as an image file. Called only for a free user. */
  captureWatermark(): Promise<Uint8Array>;
}

/** Returns the papers in the order of an export: oldest first. */
export async function listPapersWithPages(
  storage: Storage,
  paperIds: string[],
): Promise<PaperWithPages[]> {
  const papers = await listPapersById(storage.database.reader, paperIds);
  return Promise.all(
    papers
      .reverse()
      .map(async (paper) => ({ ...paper, pages: await listPages(storage, paper.id) })),
  );
}

/** Page numbers have two digits, so that the files sort in page order. */
function getPageSuffix(paper: PlannedPaper, pageNumber: number): string {
  const isOnlyPage = paper.pages.length === 1 && pageNumber === 1;
  return isOnlyPage ? '' : `-${String(pageNumber).padStart(2, '0')}`;
}

async function renderPages(
  storage: Storage,
  { plan, hd, isVip, captureWatermark }: PaperExportRequest,
  context: BuildContext,
): Promise<ExportFile[]> {
  const watermark = isVip ? null : await captureWatermark();
  const files: ExportFile[] = [];
  for (const paper of plan.papers) {
    for (const { number, image } of paper.pages) {
      await reportProgress(context, files.length / plan.pageCount);
      const fullSize = await (typeof image === 'string'
        ? storage.images.read(image)
        : readFinalImage(storage, image));
      const jpeg = hd
        ? fullSize
        : await renderInForeground(() => renderStandardImage(fullSize, watermark));
      files.push(createExportFile(paper.title, 'jpg', jpeg, getPageSuffix(paper, number)));
    }
  }
  return files;
}

async function buildWordFiles(
  workspace: Workspace,
  { papers }: ExportPlan,
  { signal, onProgress }: BuildContext,
): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  for (const [index, { id, title }] of papers.entries()) {
    const bytes = await buildPaperDocx(workspace, id, {
      signal,
      onProgress: (fraction) => onProgress((index + fraction) / papers.length),
    });
    files.push(createExportFile(title, 'docx', bytes));
  }
  return files;
}

export function createPaperExportJob(workspace: Workspace, request: PaperExportRequest): ExportJob {
  const { title, plan, format, hd, isVip } = request;
  return {
    kind: EXPORT_KINDS[format],
    hd,
    isVip,
    exportCount: plan.papers.length,
    async buildFile(context) {
      if (plan.problem) throw new Error(`Cannot export a plan with problem=${plan.problem}`);
      if (format === 'word') {
        return bundleFiles(title, await buildWordFiles(workspace, plan, context));
      }
      const pageFiles = await renderPages(workspace, request, context);
      if (format === 'jpg') return bundleFiles(title, pageFiles);
      const jpegs = pageFiles.map(({ bytes }) => bytes);
      return createExportFile(title, 'pdf', await buildPagePdf(title, jpegs));
    },
  };
}
