import { strFromU8, unzipSync } from 'fflate';

import type { PaperMode } from '@/domain/page';

import { expect, SAMPLE_PAGE, type App } from './app';

/** Opens the Word Editor on a new paper whose pages need no erasing. */
export async function openWordEditor(
  app: App,
  pageCount = 1,
  mode: PaperMode = 'erase',
): Promise<void> {
  const pages = Array.from({ length: pageCount }, () => SAMPLE_PAGE);
  const paper = { title: 'Motion and Speed', subject: 'physics', mode } as const;
  const { paperId } = await app.control('seedPaper', paper, pages);
  await app.control('openScreen', 'WordEditor', { paperId });
}

export async function startConversion(app: App): Promise<void> {
  await app.getButton(/^Convert (\d+ pages )?to Word$/).click();
}

/** Presses Share in the open Export sheet, and returns the text of the .docx file's body. */
export async function shareWordFile(app: App): Promise<string> {
  await app.getButton('Share Word file').click();
  await expect.poll(async () => (await app.control('listDeliveries')).length).toBe(1);
  const [delivery] = await app.control('listDeliveries');
  const xml = strFromU8(unzipSync(delivery!.bytes)['word/document.xml']!);
  return app.page.evaluate(
    (source) => new DOMParser().parseFromString(source, 'text/xml').documentElement.textContent,
    xml,
  );
}
