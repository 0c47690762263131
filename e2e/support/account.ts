import { randomInt } from 'node:crypto';

import type { Browser } from '@playwright/test';

import { App, expect } from './app';

/** Signs in without the screens, and returns the new account's e-mail address. */
export function signInNewAccount(app: App): Promise<string> {
  return app.control('signInWithTestCode');
}

export function createPhoneNumber(): string {
  return `138${randomInt(10_000_000, 100_000_000)}`;
}

/** Returns another device, not launched yet. Close it with `app.page.context().close()`. */
export async function openSecondDevice(browser: Browser): Promise<App> {
  return new App(await (await browser.newContext()).newPage());
}

export async function requestPhoneCode(app: App, phoneNumber: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Phone number' }).fill(phoneNumber);
  await app.getButton('Send code').click();
  await expect(app.getText('Enter your code')).toBeVisible();
}

export function enterCode(app: App, code: string): Promise<void> {
  return app.page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Signs in from Welcome or SignIn. */
export async function signInByPhone(app: App, phoneNumber: string): Promise<void> {
  await requestPhoneCode(app, phoneNumber);
  await enterCode(app, await app.control('getTestCode', phoneNumber));
}

export function openMeTab(app: App): Promise<void> {
  return app.page.getByRole('tab', { name: 'Me', exact: true }).click();
}
