import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { FileEntry, FileStore } from '@/platform/fileStore';

const EXTENSION = '.jpg';

export interface StoredImage extends Omit<FileEntry, 'name'> {
  hash: string;
}

/** JPEG files addressed by the SHA-256 of their bytes. A stored image never changes. */
export interface ImageStore {
  /** Stores `bytes` and returns their hash. */
  put(bytes: Uint8Array): Promise<string>;
  has(hash: string): Promise<boolean>;
  /** Downloads the image unless this device has it. `read`, `getUri` and `openBlob` do so too. */
  ensureLocal(hash: string): Promise<void>;
  read(hash: string): Promise<Uint8Array<ArrayBuffer>>;
  getUri(hash: string): Promise<string>;
  openBlob(hash: string): Promise<Blob>;
  list(): Promise<StoredImage[]>;
  delete(hash: string): Promise<void>;
}

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createImageStore(
  files: FileStore,
  directory: string,
  downloadImage: (hash: string) => Promise<Uint8Array>,
): ImageStore {
  const activeDownloads = new Map<string, Promise<void>>();

  function getPath(hash: string): string {
    return `${directory}/${hash}${EXTENSION}`;
  }

  async function ensureLocal(hash: string): Promise<void> {
    if (await files.exists(getPath(hash))) return;
    const download =
      activeDownloads.get(hash) ??
      downloadImage(hash)
        .then((bytes) => files.write(getPath(hash), bytes))
        .finally(() => activeDownloads.delete(hash));
    activeDownloads.set(hash, download);
    await download;
  }

  async function getLocalPath(hash: string): Promise<string> {
    await ensureLocal(hash);
    return getPath(hash);
  }

  return {
    async put(bytes) {
      const hash = await computeSha256(bytes);
      await files.write(getPath(hash), bytes);
      return hash;
    },
    has: (hash) => files.exists(getPath(hash)),
    ensureLocal,
    read: async (hash) => files.read(await getLocalPath(hash)),
    getUri: async (hash) => files.getUri(await getLocalPath(hash)),
    openBlob: async (hash) => files.openBlob(await getLocalPath(hash)),
    async list() {
      return (await files.list(directory))
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name, ...entry }) => ({ hash: name.slice(0, -EXTENSION.length), ...entry }));
    },
    delete: (hash) => files.deleteFile(getPath(hash)),
  };
}
