import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { applyNotesFilter } from '@/imaging/notesFilter';

import { forEachImage, readPathArguments } from './images';

const [inputDirectory, outputDirectory] = readPathArguments(
  'npm run eval:notes -- INPUT_DIRECTORY OUTPUT_DIRECTORY',
);
mkdirSync(outputDirectory, { recursive: true });

void forEachImage(inputDirectory, (image, name) => {
  const filtered = applyNotesFilter(image);
  const outputPath = path.join(outputDirectory, `${name}.png`);
  writeFileSync(outputPath, filtered.encodeToBytes());
  filtered.dispose();
  console.log(outputPath);
});
