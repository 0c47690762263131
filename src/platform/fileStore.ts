import { Directory, File, Paths } from 'expo-file-system';

export interface FileInfo {
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Files under one root. Paths are relative, because iOS moves the container on update. */
export interface FileStore {
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing directories and never leaves a partly written file at `path`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Lists the names directly in `directory`, which may be absent. */
  list(directory: string): Promise<string[]>;
  getInfo(path: string): Promise<FileInfo>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  /** Returns a URI that native modules and image views can open. */
  getUri(path: string): Promise<string>;
  /** Returns the file as a request body or form part. */
  openBlob(path: string): Promise<Blob>;
}

function createFileStore(root: Directory): FileStore {
  return {
    read: (path) => new File(root, path).bytes(),
    async write(path, bytes) {
      const temporaryFile = new File(root, `${path}.partial`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(root, path), { overwrite: true });
    },
    exists: async (path) => new File(root, path).exists,
    async list(directoryPath) {
      const directory = new Directory(root, directoryPath);
      // `Directory.list` creates a native object for each file, which blocks the JavaScript thread.
      return directory.exists ? (directory.info().files ?? []) : [];
    },
    async getInfo(path) {
      const file = new File(root, path);
      return { byteCount: file.size, modifiedAt: file.lastModified ?? Date.now() };
    },
    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (directory.exists) directory.delete();
    },
    getUri: async (path) => new File(root, path).uri,
    openBlob: async (path) => new File(root, path),
  };
}

export function createDocumentStore(): FileStore {
  return createFileStore(Paths.document);
}

export function createCacheStore(): FileStore {
  return createFileStore(Paths.cache);
}

export function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export async function deleteUri(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}
