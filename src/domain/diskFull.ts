/** The wording of Android, iOS and SQLite. Native modules give a full disk no error code. */
const DISK_FULL_MESSAGE = /ENOSPC|no space left|out of space|enough space|disk is full|Code=640/i;

export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return DISK_FULL_MESSAGE.test(error.message) || isDiskFullError(error.cause);
}
