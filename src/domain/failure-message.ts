const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** Appends the likely remedy for `error` to `summary`, a sentence such as "Couldn’t save your note." */
export function formatFailureMessage(summary: string, error: unknown): string {
  const remedy = STORAGE_FULL_PATTERN.test(String(error))
    ? 'Your phone’s storage is full. Free up some space and try again.'
    : 'Please try again.';
  return `${summary} ${remedy}`;
}
