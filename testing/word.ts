import { seedPaper } from '@dev/controls/pageControls';
import { seedLayout } from '@dev/controls/wordControls';

import type { Block, LayoutDocument, Paragraph, Run, TableCell, TextRun } from '@/api/word';
import type { PaperMode } from '@/domain/page';
import { getText } from '@/services/word/paragraphEditing';
import type { Workspace } from '@/services/workspace';

import { FakeJobServer } from './fakeJobServer';
import { createTestImage } from './images';

export function createRun(text: string, style: Partial<TextRun> = {}): TextRun {
  const defaultStyle = { bold: false, italic: false, underline: false, script: null, color: null };
  return { kind: 'text', text, ...defaultStyle, ...style };
}

export function createParagraph(content: string | Run[], id = 'paragraph'): Paragraph {
  return {
    kind: 'paragraph',
    id,
    runs: typeof content === 'string' ? [createRun(content)] : content,
    fontSize: 12,
    lineHeight: 18,
    characterSpacing: 0,
    headingLevel: null,
    alignment: 'left',
    spaceBefore: 0,
    leftIndent: 0,
    rightIndent: 0,
    firstLineIndent: 0,
    tabStops: [],
  };
}

export function createCell(text: string, changes: Partial<TableCell> = {}): TableCell {
  const position = { rowIndex: 0, columnIndex: 0, rowSpan: 1, columnSpan: 1 };
  return { ...position, fill: null, paragraph: createParagraph(text, text), ...changes };
}

export function createLayout(...columns: Block[][]): LayoutDocument {
  return {
    width: 595,
    height: 842,
    margins: { left: 50, top: 50, right: 50, bottom: 50, header: 20, footer: 20 },
    bodyFontSize: 12,
    header: [],
    sections: [{ columns: columns.map((blocks) => ({ width: 240, gapAfter: 0, blocks })) }],
    footer: [],
    decorations: [],
  };
}

export function listParagraphs(layout: LayoutDocument | null): Paragraph[] {
  return (layout?.sections ?? [])
    .flatMap(({ columns }) => columns.flatMap(({ blocks }) => blocks))
    .flatMap((block) => {
      if (block.kind === 'table') return block.cells.map((cell) => cell.paragraph);
      return block.kind === 'paragraph' ? [block] : [];
    });
}

export function listTexts(layout: LayoutDocument | null): string[] {
  return listParagraphs(layout).map(({ runs }) => getText(runs));
}

/** Seeds a paper with one page for each entry. A null entry is a page that is not converted. */
export async function seedWordPaper(
  workspace: Workspace,
  layouts: (LayoutDocument | null)[],
  mode: PaperMode = 'word',
): Promise<{ paperId: string; pageId: string }> {
  const pages = layouts.map((_, index) => {
    const original = createTestImage([{ x: 20 * index, y: 20, width: 10, height: 10 }]);
    return { original, processed: mode === 'erase' ? createTestImage() : original };
  });
  const { paperId, pageIds } = await seedPaper({ workspace }, { title: 'Motion', mode }, pages);
  for (const [index, layout] of layouts.entries()) {
    if (layout) await seedLayout({ workspace }, pageIds[index]!, layout);
  }
  return { paperId, pageId: pageIds[0]! };
}

/** Adds layout results and the export route to `FakeJobServer`. */
export class FakeWordServer extends FakeJobServer {
  exportedPages: LayoutDocument[] = [];
  /** If set, the response to an export. */
  exportRefusal: Response | null = null;

  constructor() {
    super();
    const respondToJobRequest = jest.mocked(fetch).getMockImplementation()!;
    jest.mocked(fetch).mockImplementation(async (input) => {
      const request = input as Request;
      if (request.url.endsWith('/layout.json')) {
        return Response.json(createLayout([createParagraph('Recognised text', 'recognised')]));
      }
      if (/\/(auth|jobs|objects)\b/.test(request.url)) return respondToJobRequest(input);
      // Sync and billing stay offline.
      if (!request.url.endsWith('/word/export')) throw new TypeError('fetch failed');
      if (this.exportRefusal) return this.exportRefusal;
      this.exportedPages = (await request.json()).pages;
      return new Response('docx');
    });
  }

  override finishJobs(): void {
    this.endJobs({ state: 'done', resultKey: 'result.docx', layoutKey: 'layout.json' });
  }
}
