import { expect, type App } from './app';

type ModeName = 'Erase' | 'Notes' | 'Mistake' | 'Word';

/** Opens the photo picker from Capture and chooses the files at `paths`. */
export async function choosePhotos(app: App, paths: string[]): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Import from photos').click();
  await (await fileChooser).setFiles(paths);
}

/** Goes from the tabs to Adjust. `mode` is the scan mode in lower case. */
export async function importPhotos(
  app: App,
  paths: string[],
  mode?: Lowercase<ModeName>,
): Promise<void> {
  await app.getButton('Scan').click();
  if (mode) await app.page.getByRole('radio', { name: new RegExp(`^${mode}`, 'i') }).click();
  await choosePhotos(app, paths);
  await expect(app.getText('Adjust edges')).toBeVisible({ timeout: 30_000 * paths.length });
}

/** Presses Adjust's main button, whose label depends on the mode. */
export async function confirmAdjust(app: App): Promise<void> {
  await app.getButton(/^((Erase|Clean up|Convert) \d+ pages?|Mark questions.*)$/).click();
}
