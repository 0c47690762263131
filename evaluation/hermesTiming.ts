import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { DetectionInput } from '@/imaging/detection/channels';

const HERMES_PATHS: Record<string, string> = {
  'linux-x64': 'hermes-engine-cli/linux64-bin/hermes',
  'darwin-x64': 'hermes-engine-cli/osx-bin/hermes',
  'darwin-arm64': 'hermes-engine-cli/osx-bin/hermes',
  'win32-x64': 'hermes-engine-cli/win64-bin/hermes.exe',
};

function createScript(inputs: DetectionInput[]): string {
  const encodedInputs = inputs.map((input) => ({
    ...input,
    pixels: Buffer.from(input.pixels).toString('latin1'),
    closedPixels: Buffer.from(input.closedPixels).toString('latin1'),
  }));
  return `
    import { findPageQuad } from '../src/imaging/detection/findPageQuad';
    const decode = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
    ${JSON.stringify(encodedInputs)}.forEach((encoded) => {
      const input = { ...encoded, pixels: decode(encoded.pixels), closedPixels: decode(encoded.closedPixels) };
      const startTime = Date.now();
      findPageQuad(input);
      print(Date.now() - startTime);
    });`;
}

/**
 * Returns the milliseconds that `findPageQuad` takes on each input under the Hermes command-line
 * engine, or null if the engine has no build for this machine.
 */
export function timeUnderHermes(inputs: DetectionInput[]): number[] | null {
  const hermesPath = HERMES_PATHS[`${process.platform}-${process.arch}`];
  if (!hermesPath) return null;
  const directory = mkdtempSync(path.join(tmpdir(), 'reblank-hermes-'));
  try {
    const bundlePath = path.join(directory, 'detector.js');
    buildSync({
      stdin: { contents: createScript(inputs), resolveDir: __dirname },
      bundle: true,
      target: 'es2019',
      outfile: bundlePath,
    });
    const output = execFileSync(require.resolve(hermesPath), ['-O', '-w', bundlePath]);
    return output.toString().trim().split('\n').map(Number);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
