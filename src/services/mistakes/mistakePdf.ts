import { encodeToBase64, PDFDocument } from 'pdf-lib/cjs';

import { countMistakesWithoutBlank, listMistakesById } from '@/database/mistakeRepository';
import { splitIntoChunks } from '@/domain/chunks';
import { getBlankLayers, MAX_MISTAKES_PER_PDF, resolveTags } from '@/domain/mistake';

import { reportProgress, type BuildContext } from '../export/buildContext';
import { readFinalImage } from '../pages/finalImage';
import type { Storage } from '../storage';
import {
  QUESTIONS_PER_PAGE,
  renderAnswerKey,
  renderQuestionPages,
  type PrintedQuestion,
} from './mistakeHtml';
import { sortBySubject } from './mistakes';
import { listTags } from './tags';

/** iOS takes images only as base64 inside the HTML, so a batch bounds the size of that string. */
const QUESTIONS_PER_BATCH = 10 * QUESTIONS_PER_PAGE;

export interface MistakePdfOptions {
  mistakeIds: string[];
  title: string;
  hasAnswerKey: boolean;
}

/** Counts the mistakes that a PDF of `mistakeIds` would leave out. */
export function countPendingBlanks({ database }: Storage, mistakeIds: string[]): Promise<number> {
  return countMistakesWithoutBlank(database.reader, mistakeIds);
}

/** Builds the PDF in the notebook's order. A mistake whose blank is pending is left out. */
export async function buildMistakePdf(
  storage: Storage,
  { mistakeIds, title, hasAnswerKey }: MistakePdfOptions,
  context: BuildContext,
): Promise<Uint8Array> {
  if (mistakeIds.length > MAX_MISTAKES_PER_PDF) {
    throw new RangeError(
      `mistakeIds has ${mistakeIds.length} items; the limit is ${MAX_MISTAKES_PER_PDF}`,
    );
  }
  const items = sortBySubject(await listMistakesById(storage.database.reader, mistakeIds))
    .flatMap((mistake) => {
      const blank = getBlankLayers(mistake);
      return blank ? [{ ...mistake, blank }] : [];
    })
    .map((item, index) => ({ ...item, number: index + 1 }));
  if (items.length === 0) throw new RangeError('No mistake in mistakeIds has a blank');

  const tags = await listTags(storage);
  const heading = { title, pageCount: Math.ceil(items.length / QUESTIONS_PER_PAGE) };
  const document = await PDFDocument.create();
  document.setTitle(title);

  async function appendPages(html: string): Promise<void> {
    const part = await PDFDocument.load(await storage.platform.htmlToPdf.print(html));
    const pages = await document.copyPages(part, part.getPageIndices());
    pages.forEach((page) => document.addPage(page));
  }

  for (const batch of splitIntoChunks(items, QUESTIONS_PER_BATCH)) {
    const questions: PrintedQuestion[] = [];
    for (const item of batch) {
      await reportProgress(context, item.number / (items.length + 1));
      questions.push({
        ...item,
        tagNames: resolveTags(item.tagIds, tags).map(({ name }) => name),
        imageBase64: encodeToBase64(await readFinalImage(storage, item.blank)),
      });
    }
    await appendPages(renderQuestionPages(questions, heading));
  }
  if (hasAnswerKey) await appendPages(renderAnswerKey(items, title));
  await reportProgress(context, 1);
  return document.save();
}
