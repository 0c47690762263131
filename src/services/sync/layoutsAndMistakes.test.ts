import { storeSeedPage } from '@dev/controls/pageControls';
import { seedLayout } from '@dev/controls/wordControls';
import { Device, syncInOrder } from '@testing/devices';
import { createTestImage } from '@testing/images';
import { getMistake, seedMistake } from '@testing/mistakes';
import { startTestServer } from '@testing/server';
import { STROKE, waitForLaterTimestamp } from '@testing/syncedRows';
import { createLayout, createParagraph, listTexts, seedWordPaper } from '@testing/word';

import { replacePageImages } from '@/database/paperWriter';
import { getMastery } from '@/domain/mastery';
import { getBlankLayers, resolveTags } from '@/domain/mistake';

import { deleteMistakes, findMistake, updateMistakeDetails } from '../mistakes/mistakes';
import { recordAttempt, undoAttempt } from '../mistakes/practice';
import { listTags } from '../mistakes/tags';
import { saveMistakeTouchUp } from '../pages/touchUps';
import { deletePapers, updatePaper } from '../papers/papers';
import { findLayout, listWordPages, saveParagraphs } from '../word/wordPages';

const server = startTestServer();

let phone: Device;
let tablet: Device;

beforeEach(async () => {
  [phone, tablet] = await Device.openPair(server);
});

describe('a Word layout', () => {
  const layout = createLayout([createParagraph('求 x² − 1', 'question')]);
  let paperId: string;
  let pageId: string;

  beforeEach(async () => {
    ({ paperId, pageId } = await seedWordPaper(phone.workspace, [layout]));
    await syncInOrder(phone, tablet);
  });

  function editQuestion({ workspace }: Device, text: string): Promise<void> {
    return saveParagraphs(workspace, pageId, { question: createParagraph(text, 'question') });
  }

  async function readTexts({ workspace }: Device): Promise<string[]> {
    return listTexts(await findLayout(workspace, pageId));
  }

  test('arrives unchanged', async () => {
    expect(await findLayout(tablet.workspace, pageId)).toEqual(layout);
  });

  test('needs no conversion on the other device', async () => {
    expect(await listWordPages(tablet.workspace, paperId)).toMatchObject([{ status: 'done' }]);
  });

  test('takes the newer of two devices’ edits', async () => {
    await editQuestion(phone, 'Older');
    await waitForLaterTimestamp();
    await editQuestion(tablet, 'Newer');
    await syncInOrder(tablet, phone, tablet);
    expect([await readTexts(phone), await readTexts(tablet)]).toEqual([['Newer'], ['Newer']]);
  });

  test('is replaced by a new conversion on the other device', async () => {
    await seedLayout(tablet, pageId, createLayout([createParagraph('Converted again')]));
    await syncInOrder(tablet, phone);
    expect(await readTexts(phone)).toEqual(['Converted again']);
  });

  test('no longer applies after the other device retakes its page', async () => {
    const retake = createTestImage([], 'gray');
    const images = await storeSeedPage(tablet, { original: retake, processed: retake });
    await tablet.write((transaction) => replacePageImages(transaction, pageId, images));
    await syncInOrder(tablet, phone);
    expect(await findLayout(phone.workspace, pageId)).toBeNull();
  });

  test('returns with a paper that was renamed after its deletion', async () => {
    await deletePapers(phone.workspace, [paperId]);
    await waitForLaterTimestamp();
    await updatePaper(tablet.workspace, { paperId, title: 'Renamed' });
    await syncInOrder(phone, tablet, phone);
    expect(await readTexts(phone)).toEqual(['求 x² − 1']);
  });
});

describe('a mistake', () => {
  let mistakeId: string;

  beforeEach(async () => {
    const seed = { subject: 'physics', answerText: '9.8 N', note: '单位' } as const;
    mistakeId = await seedMistake(phone.workspace, { ...seed, tagNames: ['Units'] });
    await syncInOrder(phone, tablet);
  });

  async function recordAttempts(...attempts: [Device, boolean][]): Promise<void> {
    for (const [device, correct] of attempts) {
      await recordAttempt(device.workspace, mistakeId, correct);
      await waitForLaterTimestamp();
    }
    await syncInOrder(phone, tablet, phone);
  }

  function listMistakeOnBoth() {
    return Promise.all([phone, tablet].map(({ workspace }) => getMistake(workspace, mistakeId)));
  }

  test('arrives with its details and tags', async () => {
    const mistake = await getMistake(tablet.workspace, mistakeId);
    const tags = resolveTags(mistake.tagIds, await listTags(tablet.workspace));
    expect({ ...mistake, tags }).toMatchObject({
      subject: 'physics',
      answerText: '9.8 N',
      note: '单位',
      tags: [{ name: 'Units' }],
    });
  });

  test.each(['originalHash', 'blankHash'] as const)('arrives with its %s image', async (column) => {
    const hash = (await getMistake(tablet.workspace, mistakeId))[column]!;
    const bytes = await tablet.runOnline(async () => {
      await tablet.state.sync.syncNow();
      return tablet.workspace.images.read(hash);
    });
    expect(bytes).toEqual(await phone.workspace.images.read(hash));
  });

  test('is mastered by three right attempts that were made on two devices', async () => {
    await recordAttempts([phone, true], [tablet, true], [phone, true]);
    expect((await listMistakeOnBoth()).map(getMastery)).toEqual(['mastered', 'mastered']);
  });

  test('loses its streak to a wrong attempt on the other device', async () => {
    await recordAttempts([phone, true], [phone, true], [tablet, false], [phone, true]);
    expect(await listMistakeOnBoth()).toMatchObject([{ correctStreak: 1 }, { correctStreak: 1 }]);
  });

  test('is new again after its only attempt is undone on the other device', async () => {
    const { attemptId } = await recordAttempt(phone.workspace, mistakeId, true);
    await syncInOrder(phone, tablet);
    await undoAttempt(tablet.workspace, attemptId);
    await syncInOrder(tablet, phone);
    expect(getMastery(await getMistake(phone.workspace, mistakeId))).toBe('new');
  });

  test('keeps both a touch-up and the other device’s note', async () => {
    const layers = getBlankLayers(await getMistake(phone.workspace, mistakeId))!;
    await saveMistakeTouchUp(phone.workspace, mistakeId, { ...layers, strokes: [STROKE] });
    const details = { subject: 'physics', answerText: '', note: 'Use newtons' } as const;
    await updateMistakeDetails(tablet.workspace, mistakeId, { ...details, tagIds: [] });
    await syncInOrder(phone, tablet, phone);
    const expected = { note: 'Use newtons', strokes: [STROKE] };
    expect(await listMistakeOnBoth()).toMatchObject([expected, expected]);
  });

  test('is deleted on the other device too', async () => {
    await deleteMistakes(tablet.workspace, [mistakeId]);
    await syncInOrder(tablet, phone);
    expect(await findMistake(phone.workspace, mistakeId)).toBeNull();
  });
});
