const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const JPEG_EXIF_PREFIX = 'Exif\0\0';

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0));
}

/**
 * Some encoders start a WebP file's EXIF chunk with JPEG's prefix, and decoders then ignore its
 * orientation. Returns such a file without the prefix, and any other file unchanged.
 */
export function repairWebpExif(bytes: Uint8Array): Uint8Array {
  if (!hasText(bytes, 0, 'RIFF')) return bytes;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = RIFF_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= bytes.length) {
    const start = offset + CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(offset + 4, true);
    if (hasText(bytes, offset, 'EXIF') && hasText(bytes, start, JPEG_EXIF_PREFIX)) {
      return Uint8Array.from(bytes).copyWithin(start, start + JPEG_EXIF_PREFIX.length, end);
    }
    offset = end + (end % 2);
  }
  return bytes;
}
