import { ApiError, NetworkError } from './apiError';
import { getData, type ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type SyncRows = Schemas['SyncRows'];
export type SyncTableName = keyof SyncRows;
export type SyncRow<Name extends SyncTableName = SyncTableName> = Required<SyncRows>[Name][number];
export type SyncChanges = Pick<Schemas['PullResponse'], 'rows' | 'purged'>;
export type PullResponse = Schemas['PullResponse'];

/** The client reports a dropped connection only until the headers arrive, not in a long body. */
function rethrowAsRequestError(error: unknown): never {
  if (error instanceof ApiError || error instanceof NetworkError) throw error;
  throw new NetworkError('/sync', error);
}

export function pullRows(api: ApiClient, since: string): Promise<PullResponse> {
  return getData(api.GET('/sync', { params: { query: { since } } })).catch(rethrowAsRequestError);
}

/** Returns the server's version of each row that it did not store as sent. */
export function pushRows(api: ApiClient, rows: SyncRows): Promise<Schemas['PushResponse']> {
  return getData(api.PUT('/sync', { body: { rows } })).catch(rethrowAsRequestError);
}

/** Returns the images that a refused push needs. Any other `error` names none. */
export function getMissingHashes(error: unknown): string[] {
  if (!(error instanceof ApiError) || error.code !== 'missing_objects') return [];
  return (error.body as Schemas['ErrorResponse']).missingHashes ?? [];
}

export async function uploadObject(api: ApiClient, hash: string, bytes: Uint8Array): Promise<void> {
  await api.PUT('/objects/{key}', {
    params: { path: { key: hash } },
    headers: { 'Content-Type': 'application/octet-stream' },
    // The generated type is Blob, which a phone cannot build from bytes. fetch takes either.
    body: bytes as unknown as Blob,
    bodySerializer: (body) => body,
  });
}
