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

/** Returns a stem for each title. A repeated stem gets a number, as in "Quiz (2)". */
export function toUniqueFileStems(titles: readonly string[]): string[] {
  const usedStems = new Set<string>();
  return titles.map(toFileStem).map((stem) => {
    let uniqueStem = stem;
    for (let number = 2; usedStems.has(uniqueStem.toLowerCase()); number += 1) {
      uniqueStem = `${stem} (${number})`;
    }
    usedStems.add(uniqueStem.toLowerCase());
    return uniqueStem;
  });
}
