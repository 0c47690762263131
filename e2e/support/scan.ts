import type { Point } from '@/domain/geometry';
import type { ScanMode } from '@/domain/page';

import { expect, readFixture, type App } from './app';

interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Opens the photo picker from Capture and chooses `files`. */
export async function choosePhotos(app: App, files: string[] | PhotoFile[]): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Import from photos').click();
  await (await fileChooser).setFiles(files);
}

/** Goes from the tabs to Adjust. */
export async function importPhotos(
  app: App,
  files: string[] | PhotoFile[],
  mode?: ScanMode,
): Promise<void> {
  await app.getButton('Scan').click();
  if (mode) await app.page.getByRole('radio', { name: new RegExp(`^${mode}`, 'i') }).click();
  await choosePhotos(app, files);
  await expect(app.getText('Adjust edges')).toBeVisible({ timeout: 30_000 * files.length });
}

/** Presses Adjust's main button, whose label depends on the mode. */
export async function confirmAdjust(app: App): Promise<void> {
  await app.getButton(/^((Erase|Clean up|Convert) \d+ pages?|Mark questions.*)$/).click();
}

/** A JPEG of the sample page on a desk. The fake camera shows the same picture. */
export const DESK_PHOTO = readFixture('camera.mjpeg');

export function createPhotoFile(bytes: Uint8Array, name = 'photo.jpg'): PhotoFile {
  return {
    name,
    mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
    buffer: Buffer.from(bytes),
  };
}

/** Chromium reports the camera as ready before it delivers the first frame. */
export async function waitForCamera(app: App): Promise<void> {
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(app: App, expectedPageCount: number): Promise<void> {
  await waitForCamera(app);
  await app.getButton('Take photo').click();
  await expect(app.getText(`${expectedPageCount}/20`)).toBeVisible();
}

/** Presses a handle of Adjust and moves it by `offset` points. The caller releases the mouse. */
export async function holdHandle(app: App, name: string, offset: Point): Promise<void> {
  await app.getButton(name).hover();
  const { x, y, width, height } = (await app.getButton(name).boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 });
}
