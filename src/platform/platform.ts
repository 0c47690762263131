import type { Billing } from './billing';
import type { FileStore } from './fileStore';
import type { HtmlToPdf } from './htmlToPdf';
import type { Output } from './output';
import type { Sqlite } from './sqlite';

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/** The device services that an entry point passes to the app. */
export interface Platform {
  apiUrl: string;
  /** Durable files. */
  documents: FileStore;
  /** Files that the system may delete at any time. */
  cache: FileStore;
  /** Reads a file that a native module produced, such as a camera photo. */
  readUri(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a temporary file that a native module produced. */
  deleteUri(uri: string): Promise<void>;
  /** Deletes the copies that the image library keeps of every photo that it has decoded. */
  clearImageCache(): Promise<unknown>;
  sqlite: Sqlite;
  secureStore: SecureStore;
  output: Output;
  htmlToPdf: HtmlToPdf;
  billing: Billing;
  openSettings(): Promise<void>;
}
