/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. expo-sqlite reports the result code only inside the message. */
const CORRUPTION_PATTERN =
  /file is not a database|database disk image is malformed|malformed database schema|vtable constructor failed|fts5: corrupt/;

/** The error does not say whether the damaged file is `user.db` or the attached Bible file. */
export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
