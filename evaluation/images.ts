import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { decodeImage } from '@/imaging/canvas';

/** Returns the command's two path arguments, or exits with `usage`. */
export function readPathArguments(usage: string): [string, string] {
  const [inputPath, outputPath] = process.argv.slice(2);
  if (!inputPath || !outputPath) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  return [inputPath, outputPath];
}

/** Calls `visit` with each image in `directory` and its file name without the extension. */
export async function forEachImage(
  directory: string,
  visit: (image: SkImage, name: string) => void,
): Promise<void> {
  await LoadSkiaWeb();
  const fileNames = readdirSync(directory).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  for (const fileName of fileNames.sort()) {
    const image = decodeImage(readFileSync(path.join(directory, fileName)));
    visit(image, path.parse(fileName).name);
    image.dispose();
  }
}
