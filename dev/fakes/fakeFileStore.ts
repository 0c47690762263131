import type { FileInfo, FileStore } from '@/platform/fileStore';

import type { KeyValueStore } from './keyValueStore';

interface StoredFile {
  blob: Blob;
  modifiedAt: number;
}

export class FakeFileStore implements FileStore {
  /** While true, every write fails as on a full disk. */
  isFull = false;
  private readonly uris = new Map<string, string>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly root: string,
  ) {}

  async read(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await (await this.openBlob(path)).arrayBuffer());
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isFull) throw new Error(`Cannot write ${path}: No space left on device (ENOSPC)`);
    const file: StoredFile = { blob: new Blob([bytes.slice()]), modifiedAt: Date.now() };
    await this.store.set(this.getKey(path), file);
    this.uris.delete(path);
  }

  async exists(path: string): Promise<boolean> {
    return (await this.store.get(this.getKey(path))) !== undefined;
  }

  async list(directory: string): Promise<string[]> {
    return (await this.listDescendants(directory)).filter((name) => !name.includes('/'));
  }

  async getInfo(path: string): Promise<FileInfo> {
    const { blob, modifiedAt } = await this.getFile(path);
    return { byteCount: blob.size, modifiedAt };
  }

  async deleteFile(path: string): Promise<void> {
    await this.store.del(this.getKey(path));
    this.uris.delete(path);
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const name of await this.listDescendants(directory)) {
      await this.deleteFile(`${directory}/${name}`);
    }
  }

  async getUri(path: string): Promise<string> {
    const uri = this.uris.get(path) ?? URL.createObjectURL(await this.openBlob(path));
    this.uris.set(path, uri);
    return uri;
  }

  async openBlob(path: string): Promise<Blob> {
    return (await this.getFile(path)).blob;
  }

  private getKey(path: string): string {
    return `${this.root}/${path}`;
  }

  private async getFile(path: string): Promise<StoredFile> {
    const file = await this.store.get<StoredFile>(this.getKey(path));
    if (!file) throw new Error(`File not found: ${this.getKey(path)}`);
    return file;
  }

  private async listDescendants(directory: string): Promise<string[]> {
    const prefix = this.getKey(`${directory}/`);
    const keys = await this.store.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }
}
