import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

export interface Check {
  title: string;
  /** Throws when the check fails. */
  assertCondition(): void;
}

/** Prints the outcome, and returns true when the check passes. */
export function runCheck({ title, assertCondition }: Check): boolean {
  try {
    assertCondition();
    console.log(`PASS ${title}`);
    return true;
  } catch (error) {
    console.log(`FAIL ${title}\n${String(error)}`);
    return false;
  }
}

export function assertFileIncludes(filePath: string, expectedText: string): void {
  assert.ok(readFileSync(filePath, 'utf8').includes(expectedText), `${filePath} must contain ${expectedText}`);
}

/** Returns the distinct values of `pattern`'s first capture group in `text`, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap((match) => match.slice(1, 2)))].sort();
}
