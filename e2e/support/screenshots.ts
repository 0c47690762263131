import path from 'node:path';

import { expect, type App } from './app';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'light-en,light-zh,dark-zh,dark-en').split(
  ',',
);
const RENDER_DELAY_MS = 500;

/** Saves the current screen in each appearance and language, then returns to light and English. */
export async function saveScreenshots(app: App, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    const [appearance, language] = variant.split('-') as ['light' | 'dark', 'en' | 'zh'];
    await app.control('setPreferences', { appearance, language });
    await app.page.waitForTimeout(RENDER_DELAY_MS);
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
  }
  await app.control('setPreferences', { appearance: 'light', language: 'en' });
}

export async function saveWhenVisible(
  app: App,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(app.getText(text).first()).toBeVisible();
  await saveScreenshots(app, name);
}
