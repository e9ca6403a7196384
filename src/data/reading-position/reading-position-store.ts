import { verseIdSchema } from '../../domain/verse-id-schema';
import type { KeyValueStore } from '../../services/key-value-store';
import { readStoredValue, writeStoredValue, type StoredValue } from '../stored-value';

/** The id of the verse that was last at the top of the Reader, or null before any chapter is opened. */
export const READING_POSITION: StoredValue<number | null> = {
  key: 'readingPosition',
  schema: verseIdSchema.nullable().catch(null),
};

export function getReadingPosition(store: KeyValueStore): number | null {
  return readStoredValue(store, READING_POSITION);
}

export function saveReadingPosition(store: KeyValueStore, verseId: number): void {
  writeStoredValue(store, READING_POSITION, verseId);
}
