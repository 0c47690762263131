import type { ImageLayers } from '@/domain/touchUp';
import { composeFinalImage } from '@/imaging/finalImage';

import { computeSha256 } from '../imageStore';
import { renderInForeground } from '../renderInForeground';
import type { Storage } from '../storage';

/** Returns the cache path of the image with its strokes applied, rendering it if necessary. */
async function renderToCache(storage: Storage, layers: ImageLayers): Promise<string> {
  const { originalHash, processedHash, strokes } = layers;
  const { images, platform } = storage;
  const key = JSON.stringify([originalHash, processedHash, strokes]);
  const path = `${storage.cacheDirectory}/final/${await computeSha256(new TextEncoder().encode(key))}.jpg`;
  if (!(await platform.cache.exists(path))) {
    const original = await images.read(originalHash);
    const processed = await images.read(processedHash);
    const jpeg = await renderInForeground(() => composeFinalImage(original, processed, strokes));
    await platform.cache.write(path, jpeg);
  }
  return path;
}

/** Returns the blank JPEG with its touch-ups, as shown, cropped and exported. */
export async function readFinalImage(storage: Storage, layers: ImageLayers): Promise<Uint8Array> {
  if (layers.strokes.length === 0) return storage.images.read(layers.processedHash);
  return storage.platform.cache.read(await renderToCache(storage, layers));
}

export async function getFinalImageUri(storage: Storage, layers: ImageLayers): Promise<string> {
  if (layers.strokes.length === 0) return storage.images.getUri(layers.processedHash);
  return storage.platform.cache.getUri(await renderToCache(storage, layers));
}
