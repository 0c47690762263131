import { execSync } from 'node:child_process';

/** Returns the path of the Chromium that Playwright drives. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}
