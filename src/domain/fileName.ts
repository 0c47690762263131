/** File systems allow 255 bytes; the rest is reserved for a page number and an extension. */
const MAX_STEM_BYTES = 180;
const FALLBACK_STEM = 'Reblank';

/** Characters that a file system or a URI parser rejects, control codes and direction overrides. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]^`{}\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns `title` as a file name without extension that is valid on every common system. */
export function toFileStem(title: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = truncateToBytes(safeTitle, MAX_STEM_BYTES).replace(/^[. ]+|[. ]+$/g, '');
  if (stem === '') return FALLBACK_STEM;
  return WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem;
}

/** Returns `fileName`, numbered as in "Quiz (2).pdf" if `takenNames` has it in any case. */
export function toUnusedFileName(fileName: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map((name) => name.toLowerCase()));
  let unusedName = fileName;
  for (let number = 2; takenKeys.has(unusedName.toLowerCase()); number += 1) {
    unusedName = fileName.replace(/\.\w+$|$/, ` (${number})$&`);
  }
  return unusedName;
}
