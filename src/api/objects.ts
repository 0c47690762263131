import { getBytes, type ApiClient } from './client';

export function downloadObject(api: ApiClient, key: string): Promise<Uint8Array> {
  return getBytes(api.GET('/objects/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' }));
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
