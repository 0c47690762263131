export const MAX_FOLDER_NAME_LENGTH = 40;
export const MAX_PAPER_TITLE_LENGTH = 80;
export const MAX_TAG_NAME_LENGTH = 20;

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

export class InvalidNameError extends Error {
  constructor(
    readonly problem: NameProblem,
    readonly maxLength: number,
  ) {
    super(`Invalid name: problem=${problem}, maxLength=${maxLength}`);
    this.name = 'InvalidNameError';
  }
}

/** Returns `name` as it is stored: trimmed, with each run of control characters as one space. */
export function cleanName(name: string): string {
  return name.replace(/[\p{Cc}\u200b]+/gu, ' ').trim();
}

/** Returns the key for comparing names. It ignores case, repeated spaces and full-width forms. */
export function normalizeName(name: string): string {
  return cleanName(name).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** Returns why `name` is invalid, or null. Length is counted in code points, as on the server. */
export function findNameProblem(
  name: string,
  maxLength: number,
  takenNames: readonly string[] = [],
): NameProblem | null {
  const length = [...cleanName(name)].length;
  if (length === 0) return 'empty';
  if (length > maxLength) return 'tooLong';
  const key = normalizeName(name);
  return takenNames.some((takenName) => normalizeName(takenName) === key) ? 'duplicate' : null;
}

/** Returns the cleaned name, or throws an `InvalidNameError`. */
export function validateName(
  name: string,
  maxLength: number,
  takenNames: readonly string[] = [],
): string {
  const problem = findNameProblem(name, maxLength, takenNames);
  if (problem) throw new InvalidNameError(problem, maxLength);
  return cleanName(name);
}

/** Returns a predicate that accepts a name containing every word of `query`, in any order. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = normalizeName(query).split(' ');
  return (name) => {
    const key = normalizeName(name);
    return words.every((word) => key.includes(word));
  };
}
