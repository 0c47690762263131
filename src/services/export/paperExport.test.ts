import { seedPaper, type SeedPage } from '@dev/controls/pageControls';
import { seedExportRecords } from '@dev/controls/paperControls';
import type { FakePlatform } from '@dev/fakes/fakePlatform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createTestImage, getBrightness } from '@testing/images';
import { readPagePdf } from '@testing/pagePdf';
import { openTestSession } from '@testing/session';
import { unzipSync } from 'fflate';

import { touchUps } from '@/database/schema';
import { isDiskFullError } from '@/domain/diskFull';
import { planExport, type PageVersion, type UnfinishedPagePolicy } from '@/domain/exportPlan';
import { decodeImage, encodeJpeg, getImageSize } from '@/imaging/canvas';
import type { OutputChannel } from '@/platform/output';

import { listPages } from '../pages/pages';
import type { Workspace } from '../workspace';
import type { BuildContext } from './buildContext';
import { deliverExport } from './deliverExport';
import { getRemainingExportCount, listExportRecords } from './exportRecords';
import { createPaperExportJob, listPapersWithPages, type PaperExportRequest } from './paperExport';

const QUESTION = { x: 20, y: 20, width: 60, height: 40 };
const ANSWER = { x: 120, y: 120, width: 60, height: 40 };
const QUESTION_POINT = { x: 50, y: 40 };
const ANSWER_POINT = { x: 150, y: 140 };
const WATERMARK_POINT = { x: 195, y: 288 };

let workspace: Workspace;
let platform: FakePlatform;
let paperIds: string[];

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ workspace, platform } = await openTestSession());
  paperIds = [];
});

function createErasedPage(): SeedPage {
  return { original: createTestImage([QUESTION, ANSWER]), processed: createTestImage([QUESTION]) };
}

function createPageOfSize(width: number, height: number, color = 'white'): SeedPage {
  const image = createTestImage([], color, { width, height });
  return { original: image, processed: image };
}

async function addPaper(pages = [createErasedPage()], title = 'Quiz'): Promise<void> {
  paperIds.push((await seedPaper({ workspace }, { title }, pages)).paperId);
}

interface Options extends Partial<PaperExportRequest>, Partial<BuildContext> {
  version?: PageVersion;
  policy?: UnfinishedPagePolicy;
  channel?: OutputChannel;
}

async function exportPapers(options: Options = {}) {
  const { version = 'blank', policy = null, channel = 'share' } = options;
  const { signal = new AbortController().signal, onProgress = () => {} } = options;
  const job = createPaperExportJob(workspace, {
    title: 'Quiz',
    plan: planExport(await listPapersWithPages(workspace, paperIds), version, policy),
    format: 'pdf',
    hd: false,
    isVip: false,
    captureWatermark: async () => createTestImage([], 'black', { width: 80, height: 20 }),
    ...options,
  });
  await deliverExport(workspace, job, channel, { signal, onProgress });
  return platform.output.deliveries.at(-1)!;
}

async function exportPdfPages(options?: Options) {
  return readPagePdf((await exportPapers(options)).bytes);
}

async function exportFirstImage(options?: Options): Promise<Uint8Array> {
  return (await exportPdfPages(options))[0]!.jpeg;
}

describe('PDF', () => {
  test('each page is A4 in its own orientation, with no extra page', async () => {
    await addPaper([createPageOfSize(210, 297), createPageOfSize(297, 210)]);
    expect((await exportPdfPages()).map(({ sheet }) => sheet)).toEqual([
      { width: 595, height: 842 },
      { width: 842, height: 595 },
    ]);
  });

  test('a square page stays square', async () => {
    await addPaper([createPageOfSize(200, 200)]);
    expect((await exportPdfPages())[0]!.drawnSize).toEqual({ width: 595, height: 595 });
  });

  test('several papers make one file, oldest first', async () => {
    await addPaper([createPageOfSize(297, 210)]);
    await addPaper([createPageOfSize(210, 297)]);
    expect((await exportPdfPages()).map(({ sheet }) => sheet.width)).toEqual([842, 595]);
  });

  test('the file is named after the title, made safe', async () => {
    await addPaper();
    expect(await exportPapers({ title: '期中: 1/2' })).toMatchObject({
      name: '期中 1 2.pdf',
      mimeType: 'application/pdf',
    });
  });
});

describe('content', () => {
  test('the blank version has the question and not the answer', async () => {
    await addPaper();
    const image = await exportFirstImage();
    expect(getBrightness(image, QUESTION_POINT)).toBeLessThan(20);
    expect(getBrightness(image, ANSWER_POINT)).toBeGreaterThan(235);
  });

  test('the original version has the answer', async () => {
    await addPaper();
    const image = await exportFirstImage({ version: 'original' });
    expect(getBrightness(image, ANSWER_POINT)).toBeLessThan(20);
  });

  test('the blank version includes touch-ups', async () => {
    await addPaper();
    const { id, originalHash } = (await listPages(workspace, paperIds[0]!))[0]!;
    const points = [0.1, 0.4].map((x) => ({ x, y: 0.135 }));
    const strokes = [{ tool: 'erase' as const, width: 0.2, points }];
    await workspace.database.write((transaction) =>
      transaction.insert(touchUps).values({ id, targetId: id, originalHash, strokes }),
    );
    expect(getBrightness(await exportFirstImage(), QUESTION_POINT)).toBeGreaterThan(235);
  });
});

describe('quality', () => {
  test.each([
    [false, { width: 877, height: 1754 }],
    [true, { width: 1000, height: 2000 }],
  ])('with hd=%s a 2000 px page is exported at %j', async (hd, expected) => {
    await addPaper([createPageOfSize(1000, 2000)]);
    const image = await exportFirstImage({ hd, isVip: true });
    expect(getImageSize(decodeImage(image))).toEqual(expected);
  });

  test('a Standard PDF of a grainy page is at most 400 KB', async () => {
    const size = { width: 1240, height: 1754 };
    let seed = 1;
    const pixels = Uint8Array.from({ length: size.width * size.height }, () => {
      seed = (seed * 48271) % 2147483647;
      return 195 + (seed % 60);
    });
    const info = { ...size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
    const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), size.width)!;
    const jpeg = encodeJpeg(image, 82);
    await addPaper([{ original: jpeg, processed: jpeg }]);
    expect(jpeg.length).toBeGreaterThan(400_000);
    expect((await exportPapers({ isVip: true })).bytes.length).toBeLessThanOrEqual(400_000);
  });
});

describe('watermark', () => {
  test.each<Options>([{ channel: 'share' }, { channel: 'print' }])(
    'a free PDF has it in the corner with %j',
    async (options) => {
      await addPaper();
      expect(getBrightness(await exportFirstImage(options), WATERMARK_POINT)).toBeLessThan(60);
    },
  );

  test('a free JPG has it in the corner', async () => {
    await addPaper();
    const { bytes } = await exportPapers({ format: 'jpg' });
    expect(getBrightness(bytes, WATERMARK_POINT)).toBeLessThan(60);
  });

  test('a VIP export has none', async () => {
    await addPaper();
    const image = await exportFirstImage({ isVip: true });
    expect(getBrightness(image, WATERMARK_POINT)).toBeGreaterThan(235);
  });

  test('the page ends above it', async () => {
    await addPaper([createPageOfSize(210, 297, 'black')]);
    const image = await exportFirstImage();
    expect(getBrightness(image, { x: 100, y: 280 })).toBeLessThan(40);
    expect(getBrightness(image, { x: 100, y: 285 })).toBeGreaterThan(215);
  });
});

describe('JPG', () => {
  test('one page is shared as an image', async () => {
    await addPaper();
    const delivery = await exportPapers({ format: 'jpg' });
    expect(delivery).toMatchObject({ name: 'Quiz.jpg', mimeType: 'image/jpeg' });
  });

  test('several pages are shared as a ZIP in which no name repeats', async () => {
    await addPaper([createErasedPage(), createErasedPage()]);
    await addPaper([createErasedPage(), createErasedPage()]);
    expect(Object.keys(unzipSync((await exportPapers({ format: 'jpg' })).bytes))).toEqual([
      'Quiz-01.jpg',
      'Quiz-02.jpg',
      'Quiz-01 (2).jpg',
      'Quiz-02 (2).jpg',
    ]);
  });
});

describe('a page that is not erased yet', () => {
  beforeEach(() => addPaper([{ original: createTestImage([ANSWER]) }, createErasedPage()]));

  test('blocks the export until the user chooses', async () => {
    await expect(exportPapers()).rejects.toThrow('problem=undecidedPages');
  });

  test('is left out on request', async () => {
    expect(await exportPdfPages({ policy: 'omit' })).toHaveLength(1);
  });

  test('is exported with its answers on request', async () => {
    const image = await exportFirstImage({ policy: 'original' });
    expect(getBrightness(image, ANSWER_POINT)).toBeLessThan(20);
  });

  test('needs no choice in the original version', async () => {
    expect(await exportPdfPages({ version: 'original' })).toHaveLength(2);
  });
});

describe('free allowance', () => {
  beforeEach(() => addPaper());

  test('a completed export is recorded', async () => {
    await exportPapers({ format: 'jpg' });
    expect(await listExportRecords()).toMatchObject([
      { kind: 'image', hd: false, watermark: true },
    ]);
  });

  test('each paper counts as one export', async () => {
    await addPaper([createErasedPage(), createErasedPage()]);
    await exportPapers();
    expect(await getRemainingExportCount()).toBe(1);
  });

  test('a fourth export is refused and writes no file', async () => {
    await seedExportRecords(null, 3);
    await expect(exportPapers()).rejects.toThrow('Export requires VIP');
    expect(await platform.cache.list(`${workspace.cacheDirectory}/exports`)).toEqual([]);
  });

  test('more papers than remaining exports are refused', async () => {
    await addPaper();
    await seedExportRecords(null, 2);
    await expect(exportPapers()).rejects.toThrow('exportCount=2');
  });

  test('HD is refused', async () => {
    await expect(exportPapers({ hd: true })).rejects.toThrow('hd=true');
  });

  test('Word is refused', async () => {
    await expect(exportPapers({ format: 'word' })).rejects.toThrow('kind=word');
  });

  test('a VIP has no limit', async () => {
    await seedExportRecords(null, 3);
    expect(await exportPapers({ isVip: true })).toMatchObject({ name: 'Quiz.pdf' });
  });

  test('a full disk costs no export', async () => {
    platform.cache.isFull = true;
    expect(await exportPapers().catch(isDiskFullError)).toBe(true);
    expect(await getRemainingExportCount()).toBe(3);
  });

  test('a cancelled print dialog costs no export', async () => {
    platform.output.behaviors.print = 'cancelled';
    await exportPapers({ channel: 'print' });
    expect(await getRemainingExportCount()).toBe(3);
  });

  test('cancelling during the build delivers nothing and costs no export', async () => {
    const run = new AbortController();
    const exporting = exportPapers({ signal: run.signal, onProgress: () => run.abort() });
    await expect(exporting).rejects.toThrow('Export cancelled');
    expect([platform.output.deliveries, await getRemainingExportCount()]).toEqual([[], 3]);
  });
});

test('an export of 101 pages is refused', () => {
  const page = { index: 0, originalHash: 'a', processedHash: 'b', strokes: [] };
  const paper = { id: '1', title: 'Quiz', pages: Array(101).fill(page) };
  expect(planExport([paper], 'blank', null).problem).toBe('tooManyPages');
});
