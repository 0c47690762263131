import type { Subject } from './subject';

export const TERMS = ['unit', 'midterm', 'final'] as const;
export type Term = (typeof TERMS)[number];

export const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type Grade = (typeof GRADES)[number];

/** A null field matches every paper. */
export interface LibraryFilter {
  subject: Subject | null;
  edition: string | null;
  grade: Grade | null;
  term: Term | null;
}

export const EMPTY_LIBRARY_FILTER: LibraryFilter = {
  subject: null,
  edition: null,
  grade: null,
  term: null,
};

export function isFilterEmpty(filter: LibraryFilter): boolean {
  return Object.values(filter).every((value) => value === null);
}
