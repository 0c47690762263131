import { NetworkError } from './apiError';
import type { ApiClient } from './client';

export async function readResponseBytes(response: Response): Promise<Uint8Array> {
  try {
    return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new NetworkError(response.url, cause);
  }
}

export async function downloadObject(api: ApiClient, key: string): Promise<Uint8Array> {
  const { response } = await api.GET('/objects/{key}', {
    params: { path: { key } },
    parseAs: 'stream',
  });
  return readResponseBytes(response);
}
