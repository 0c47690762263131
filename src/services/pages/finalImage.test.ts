import { createTestImage, getBrightness } from '@testing/images';
import { openTestSession } from '@testing/session';

import type { Stroke } from '@/domain/touchUp';

import { readFinalImage } from './finalImage';

const MARK = { x: 100, y: 145, width: 6, height: 6 };
const MARK_CENTER = { x: 103, y: 148 };

function createDot(tool: Stroke['tool']): Stroke {
  return { tool, width: 0.2, points: [{ x: 0.49, y: 0.5 }] };
}

async function renderFinalImage(original: Uint8Array, processed: Uint8Array, strokes: Stroke[]) {
  const { workspace } = await openTestSession();
  return readFinalImage(workspace, {
    originalHash: await workspace.images.put(original),
    processedHash: await workspace.images.put(processed),
    strokes,
  });
}

test('the erase brush whitens ink that the eraser left', async () => {
  const marked = createTestImage([MARK]);
  const final = await renderFinalImage(marked, marked, [createDot('erase')]);
  expect(getBrightness(final, MARK_CENTER)).toBe(255);
});

test('the erase brush keeps ink outside the stroke', async () => {
  const marked = createTestImage([MARK, { x: 130, y: 145, width: 6, height: 6 }]);
  const final = await renderFinalImage(marked, marked, [createDot('erase')]);
  expect(getBrightness(final, { x: 133, y: 148 })).toBeLessThan(20);
});

test('the restore brush puts back ink from the original', async () => {
  const original = createTestImage([MARK], 'silver');
  const final = await renderFinalImage(original, createTestImage(), [createDot('restore')]);
  expect(getBrightness(final, MARK_CENTER)).toBeLessThan(20);
});

test('the restore brush leaves no grey paper around the ink', async () => {
  const original = createTestImage([MARK], 'silver');
  const final = await renderFinalImage(original, createTestImage(), [createDot('restore')]);
  expect(getBrightness(final, { x: 90, y: 140 })).toBeGreaterThan(250);
});

test('a later stroke covers an earlier one', async () => {
  const strokes = [createDot('restore'), createDot('erase')];
  const final = await renderFinalImage(createTestImage([MARK]), createTestImage(), strokes);
  expect(getBrightness(final, MARK_CENTER)).toBe(255);
});
