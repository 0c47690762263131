import { getBytes, type ApiClient } from './client';
import { downloadObject } from './objects';
import type { components } from './schema';

/** A field with a default is optional in the schema, but the server always sends it. */
type Complete<Value> = { [Key in keyof Value]-?: Complete<Exclude<Value[Key], undefined>> };
type Schema<Name extends keyof components['schemas']> = Complete<components['schemas'][Name]>;

export type LayoutDocument = Schema<'LayoutDocument'>;
export type LayoutColumn = Schema<'Column'>;
export type Block = LayoutColumn['blocks'][number];
export type Paragraph = Schema<'Paragraph'>;
export type Run = Paragraph['runs'][number];
export type TextRun = Schema<'TextRun'>;
export type Picture = Schema<'Picture'>;
export type Table = Schema<'Table'>;
export type TableCell = Schema<'TableCell'>;
export type Figure = Schema<'Figure'>;

export async function downloadLayout(api: ApiClient, key: string): Promise<LayoutDocument> {
  return JSON.parse(new TextDecoder().decode(await downloadObject(api, key)));
}

/** Returns one .docx with a page for each layout document. */
export function exportDocx(
  api: ApiClient,
  pages: LayoutDocument[],
  signal: AbortSignal,
): Promise<Uint8Array> {
  return getBytes(api.POST('/word/export', { body: { pages }, parseAs: 'arrayBuffer', signal }));
}
