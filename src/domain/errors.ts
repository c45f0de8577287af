/** An expected failure whose `message` is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export const DISK_FULL_MESSAGE =
  'Your phone is out of storage space. Free some up, then try again.';

/** Matches how SQLite, POSIX and Foundation report a full disk. */
const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Returns a sentence for the user that names the cause of `error`. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  const cause = error instanceof Error ? error.message : String(error);
  return DISK_FULL_PATTERN.test(cause) ? DISK_FULL_MESSAGE : `Something went wrong: ${cause}`;
}
