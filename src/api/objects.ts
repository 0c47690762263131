import { NetworkError } from './apiError';
import type { ApiClient } from './client';

export async function downloadObject(api: ApiClient, key: string): Promise<Uint8Array> {
  const { response } = await api.GET('/objects/{key}', {
    params: { path: { key } },
    parseAs: 'stream',
  });
  try {
    return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new NetworkError(response.url, cause);
  }
}
