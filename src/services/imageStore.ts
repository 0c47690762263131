import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { splitIntoChunks } from '@/domain/chunks';
import type { FileStore } from '@/platform/fileStore';

import { yieldToEventLoop } from './eventLoop';

const EXTENSION = '.jpg';
// Measuring a file is synchronous on a phone.
const MEASUREMENTS_PER_CHUNK = 100;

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
  /** Returns the hashes of the images on this device. */
  list(): Promise<string[]>;
  /** Returns the size of each image on this device, by hash. */
  getByteCounts(): Promise<Map<string, number>>;
  /** Returns when the image was last stored, in milliseconds since the epoch. */
  getStoredAt(hash: string): Promise<number>;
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
  const knownByteCounts = new Map<string, number>();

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

  async function listHashes(): Promise<string[]> {
    return (await files.list(directory))
      .filter((name) => name.endsWith(EXTENSION))
      .map((name) => name.slice(0, -EXTENSION.length));
  }

  async function getByteCounts(): Promise<Map<string, number>> {
    const hashes = await listHashes();
    const newHashes = hashes.filter((hash) => !knownByteCounts.has(hash));
    for (const chunk of splitIntoChunks(newHashes, MEASUREMENTS_PER_CHUNK)) {
      for (const hash of chunk) {
        knownByteCounts.set(hash, (await files.getInfo(getPath(hash))).byteCount);
      }
      await yieldToEventLoop();
    }
    return new Map(hashes.map((hash) => [hash, knownByteCounts.get(hash) ?? 0]));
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
    list: listHashes,
    getByteCounts,
    getStoredAt: async (hash) => (await files.getInfo(getPath(hash))).modifiedAt,
    delete: (hash) => files.deleteFile(getPath(hash)),
  };
}
