import { zipSync } from 'fflate';

import { toFileStem, toUnusedFileName } from '@/domain/fileName';

const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  zip: 'application/zip',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

export interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Names the file after `title`, made safe. */
export function createExportFile(
  title: string,
  extension: keyof typeof MIME_TYPES,
  bytes: Uint8Array,
  suffix = '',
): ExportFile {
  const name = `${toFileStem(title)}${suffix}.${extension}`;
  return { name, mimeType: MIME_TYPES[extension], bytes };
}

/** Returns the only file, or a ZIP of several, because the share sheet takes one file. */
export function bundleFiles(title: string, files: readonly ExportFile[]): ExportFile {
  if (files.length === 1 && files[0]) return files[0];
  const entries: Record<string, Uint8Array> = {};
  for (const { name, bytes } of files) {
    entries[toUnusedFileName(name, Object.keys(entries))] = bytes;
  }
  // JPEG and .docx files are already compressed.
  return createExportFile(title, 'zip', zipSync(entries, { level: 0 }));
}
