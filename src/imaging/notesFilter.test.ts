import { Skia, type SkImage } from '@shopify/react-native-skia';
import { fillRectangle, getColor } from '@testing/photos';

import { renderImage } from './canvas';
import { readPixels } from './drawing';
import { applyNotesFilter } from './notesFilter';
import { whitenPaper } from './whitenPaper';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const PRINT = { x: 0.3, y: 0.2 };
const PENCIL = { x: 0.3, y: 0.4 };
const RED_PEN = { x: 0.3, y: 0.6 };
const SHADOW = { x: 0.8, y: 0.5 };
const PRINT_IN_SHADOW = { x: 0.8, y: 0.2 };

/** Yellowish paper whose right part lies in a shadow. */
function createMarkedPage(): SkImage {
  return renderImage({ width: 200, height: 100 }, (canvas) => {
    canvas.clear(Skia.Color('#dcd4c0'));
    fillRectangle(canvas, { x: 10, y: 19, width: 180, height: 3 }, '#282828');
    fillRectangle(canvas, { x: 10, y: 40, width: 80, height: 1 }, '#a8a294');
    fillRectangle(canvas, { x: 10, y: 60, width: 80, height: 2 }, '#d85058');
    fillRectangle(canvas, { x: 110, y: 0, width: 90, height: 100 }, '#00000080');
  });
}

describe('applyNotesFilter', () => {
  test.each([
    ['print', PRINT],
    ['pencil', PENCIL],
    ['red pen', RED_PEN],
    ['print in a shadow', PRINT_IN_SHADOW],
  ])('keeps %s', (_name, position) => {
    expect(getColor(applyNotesFilter(createMarkedPage()), position)).toEqual(BLACK);
  });

  test('removes a shadow', () => {
    expect(getColor(applyNotesFilter(createMarkedPage()), SHADOW)).toEqual(WHITE);
  });

  test('leaves no grey pixel', () => {
    expect(new Set(readPixels(applyNotesFilter(createMarkedPage())))).toEqual(new Set([0, 255]));
  });
});

describe('whitenPaper', () => {
  test('whitens paper in a shadow', () => {
    expect(getColor(whitenPaper(createMarkedPage()), SHADOW)).toEqual(WHITE);
  });

  test('keeps red pen red', () => {
    const [red, green] = getColor(whitenPaper(createMarkedPage()), RED_PEN);

    expect(red).toBe(255);
    expect(green).toBeLessThan(120);
  });
});
