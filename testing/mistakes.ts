import { findMistake, type Mistake } from '@/services/mistakes/mistakes';
import type { Workspace } from '@/services/workspace';

import { seedMistakes, type SeedMistake } from '@dev/controls/mistakeControls';
import type { SeedPage } from '@dev/controls/pageControls';
import { createTestImage } from './images';

/** A region of 100 x 60 pixels at (21, 30) on a test page. */
export const TEST_REGION = { x: 21 / 210, y: 30 / 297, width: 100 / 210, height: 60 / 297 };
/** Where a crop of `TEST_REGION` has print, and where its answered version has handwriting. */
export const PRINT_POINT = { x: 20, y: 11 };
export const HANDWRITING_POINT = { x: 60, y: 41 };

const PRINT = { x: 31, y: 40, width: 20, height: 3 };
const HANDWRITING = { x: 71, y: 70, width: 20, height: 3 };

type ErasedPage = Required<Pick<SeedPage, 'original' | 'processed'>>;

export function createMarkedPage(): ErasedPage {
  return {
    original: createTestImage([PRINT, HANDWRITING], '#e8e0d0'),
    processed: createTestImage([PRINT]),
  };
}

/**
 * For tests that read no pixels. Cutting a mistake whitens its page, which without a GPU takes over
 * a second on a marked page.
 */
export function createSmallPage(): ErasedPage {
  const image = createTestImage([], 'white', { width: 21, height: 30 });
  return { original: image, processed: image };
}

/** Seeds mistakes that have their blanks, and returns their ids. */
export async function seedNotebook(workspace: Workspace, seeds: SeedMistake[]): Promise<string[]> {
  return (await seedMistakes({ workspace }, createSmallPage(), seeds)).mistakeIds;
}

export async function seedMistake(workspace: Workspace, seed: SeedMistake = {}): Promise<string> {
  return (await seedNotebook(workspace, [seed]))[0]!;
}

/** Seeds a mistake whose page is not erased yet, and returns its id. */
export async function seedPendingMistake(
  workspace: Workspace,
  seed: SeedMistake = {},
): Promise<string> {
  const page = { original: createSmallPage().original };
  return (await seedMistakes({ workspace }, page, [seed])).mistakeIds[0]!;
}

export async function getMistake(workspace: Workspace, id: string): Promise<Mistake> {
  const mistake = await findMistake(workspace, id);
  if (!mistake) throw new Error(`Mistake ${id} does not exist`);
  return mistake;
}
