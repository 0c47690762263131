import { ApiError } from './apiError';
import { getData, type ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type SyncRows = Schemas['SyncRows'];
export type SyncTableName = keyof SyncRows;
export type SyncRow<Name extends SyncTableName = SyncTableName> = Required<SyncRows>[Name][number];
export type SyncChanges = Pick<Schemas['PullResponse'], 'rows' | 'purged'>;
export type PullResponse = Schemas['PullResponse'];

export function pullRows(api: ApiClient, since: string): Promise<PullResponse> {
  return getData(api.GET('/sync', { params: { query: { since } } }));
}

/** Returns the server's version of each row that it did not store as sent. */
export function pushRows(api: ApiClient, rows: SyncRows): Promise<Schemas['PushResponse']> {
  return getData(api.PUT('/sync', { body: { rows } }));
}

/** Returns the images that a refused push needs. Any other `error` names none. */
export function getMissingHashes(error: unknown): string[] {
  if (!(error instanceof ApiError) || error.code !== 'missing_objects') return [];
  return (error.body as Schemas['ErrorResponse']).missingHashes ?? [];
}
