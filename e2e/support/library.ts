import type { App } from './app';

export async function openLibraryTab(app: App): Promise<void> {
  await app.page.getByRole('tab', { name: 'Library' }).click();
}

export async function chooseFilter(app: App, field: string, option: string): Promise<void> {
  await app.getButton(new RegExp(`^${field}: `)).click();
  await app.page.getByRole('radio', { name: option, exact: true }).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function chooseTerm(app: App, term: string): Promise<void> {
  await app.page.getByRole('checkbox', { name: term, exact: true }).click();
}
