import { writeFileSync } from 'node:fs';

import type { DetectionInput } from '@/imaging/detection/channels';
import { findPageQuad } from '@/imaging/detection/findPageQuad';
import { createDetectionInput } from '@/imaging/detectPage';
import { FULL_FRAME } from '@/imaging/quad';

import { timeUnderHermes } from './hermesTiming';
import { forEachImage, readPathArguments } from './images';

async function evaluateCorners(inputDirectory: string, outputPath: string): Promise<void> {
  const inputs: DetectionInput[] = [];
  const cornersByName: Record<string, number[][]> = {};
  await forEachImage(inputDirectory, (image, name) => {
    const input = createDetectionInput(image);
    inputs.push(input);
    cornersByName[name] = (findPageQuad(input) ?? FULL_FRAME).map(({ x, y }) => [x, y]);
  });
  writeFileSync(outputPath, JSON.stringify(cornersByName));
  console.log(`Wrote the corners of ${inputs.length} images to ${outputPath}`);

  const durations = timeUnderHermes(inputs)?.sort((first, second) => first - second);
  console.log(
    durations
      ? `Hermes: median ${durations[durations.length >> 1]} ms, maximum ${durations.at(-1)} ms`
      : `Hermes: not timed, because it has no build for ${process.platform} ${process.arch}`,
  );
}

void evaluateCorners(...readPathArguments('npm run eval:corners -- INPUT_DIRECTORY OUTPUT_JSON'));
