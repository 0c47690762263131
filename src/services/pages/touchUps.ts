import { findPage, updatePage } from '@/database/pageRepository';
import { saveStrokes } from '@/database/touchUpRepository';
import type { Rectangle } from '@/domain/geometry';
import type { ImageLayers } from '@/domain/touchUp';

import type { Storage } from '../storage';
import { readFinalImage } from './finalImage';
import { storeThumbnail } from './pageImages';

/** Saves a page's strokes and its new thumbnail. `uncheckedSpots` replace the page's spots. */
export async function savePageTouchUp(
  storage: Storage,
  pageId: string,
  layers: ImageLayers,
  uncheckedSpots: Rectangle[],
): Promise<void> {
  const finalImage = await readFinalImage(storage, layers);
  const thumbnailHash = await storeThumbnail(storage, finalImage);
  await storage.database.write(async (transaction) => {
    const page = await findPage(transaction, pageId);
    // Another device may have retaken the page while it was being edited.
    if (page?.originalHash !== layers.originalHash) return;
    await saveStrokes(transaction, pageId, layers.originalHash, layers.strokes);
    await updatePage(transaction, pageId, { thumbnailHash, spots: uncheckedSpots });
  });
}

export function saveMistakeTouchUp(
  { database }: Storage,
  mistakeId: string,
  layers: ImageLayers,
): Promise<void> {
  return database.write((transaction) =>
    saveStrokes(transaction, mistakeId, layers.originalHash, layers.strokes),
  );
}
