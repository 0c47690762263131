import type { Grade, LibraryFilter } from '@/domain/library';

import { getBytes, getData, type ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

/** The server validates the range of `grade`, which OpenAPI types as any number. */
export type LibraryPaper = Schemas['LibraryPaper'] & { grade: Grade };
export type LibraryListing = Omit<Schemas['LibraryListing'], 'papers'> & { papers: LibraryPaper[] };

export async function listLibraryPapers(
  api: ApiClient,
  filter: LibraryFilter,
  cursor: string | null,
): Promise<LibraryListing> {
  const query = { ...filter, cursor };
  return (await getData(api.GET('/library', { params: { query } }))) as LibraryListing;
}

export async function getLibraryPaper(api: ApiClient, id: string): Promise<LibraryPaper> {
  return (await getData(api.GET('/library/{id}', { params: { path: { id } } }))) as LibraryPaper;
}

export async function listEditions(api: ApiClient): Promise<string[]> {
  return (await getData(api.GET('/library/editions'))).editions;
}

export function downloadLibraryPage(
  api: ApiClient,
  path: { id: string; index: number },
  signal?: AbortSignal,
): Promise<Uint8Array> {
  return getBytes(
    api.GET('/library/{id}/pages/{index}', { params: { path }, parseAs: 'arrayBuffer', signal }),
  );
}
