import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY');

const { status } = spawnSync(
  'playwright',
  ['test', '--project', 'screenshots', ...playwrightArguments],
  {
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
