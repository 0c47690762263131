import { readFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { Controls } from '../../dev/controls';
import { API_URL } from './addresses';

export { expect };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

type ControlParameters<Name extends keyof Controls> =
  Parameters<Controls[Name]> extends [unknown?, ...infer Rest] ? Rest : never;

export function getFixturePath(fileName: string): string {
  return path.join(__dirname, '../fixtures', fileName);
}

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(getFixturePath(fileName)));
}

/** A page that is already erased, for `seedPaper`. */
export const SAMPLE_PAGE = {
  original: readFixture('sample-original.jpg'),
  processed: readFixture('sample-blank.jpg'),
};

/** One device that runs the preview. A second device is an `App` in another browser context. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens the app. Unless `isFreshInstall`, onboarding and the upload notice count as seen. */
  async launch({ isFreshInstall = false } = {}): Promise<void> {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.addInitScript(
      ({ apiUrl, skipsOnboarding }) => {
        globalThis.reblankApiUrl = apiUrl;
        if (!skipsOnboarding || localStorage.getItem('preferences')) return;
        const state = { hasCompletedOnboarding: true, hasSeenUploadNotice: true };
        localStorage.setItem('preferences', JSON.stringify({ state, version: 0 }));
      },
      { apiUrl: API_URL, skipsOnboarding: !isFreshInstall },
    );
    await this.page.goto('/');
    await this.waitForSession();
  }

  /** Kills the app and opens it again. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForSession();
  }

  /** Runs a function of dev/controls in the app. */
  control<Name extends keyof Controls>(
    name: Name,
    ...parameters: ControlParameters<Name>
  ): Promise<Awaited<ReturnType<Controls[Name]>>> {
    return this.page.evaluate((call) => globalThis.runControl?.(call.name, call.parameters), {
      name,
      parameters,
    }) as never;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches text on the current screen only: the screens under it stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async closeSheet(title: string): Promise<void> {
    const sheet = this.page.getByRole('dialog', { name: title, exact: true });
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toHaveCount(0);
  }

  private async waitForSession(): Promise<void> {
    await this.page.waitForFunction(() => globalThis.runControl, null, { timeout: 90_000 });
  }
}

/** `app` is not launched yet. An uncaught error in the page fails the test. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    // React and Skia log the errors that they catch while rendering.
    page.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error/.test(message.text())) {
        uncaughtErrors.push(message.text());
      }
    });
    await provide(new App(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
