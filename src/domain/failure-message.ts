import { isCorruptionError } from './corruption-error';

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** Appends the likely remedy for `error` to `summary`, a sentence such as "Couldn’t save your note." */
export function formatFailureMessage(summary: string, error: unknown): string {
  return `${summary} ${getRemedy(error)}`;
}

function getRemedy(error: unknown): string {
  if (STORAGE_FULL_PATTERN.test(String(error)))
    return 'Your phone’s storage is full. Free up some space and try again.';
  if (isCorruptionError(error)) return 'Some saved data is damaged. See your options in Settings.';
  return 'Please try again.';
}
