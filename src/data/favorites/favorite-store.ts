import type { Favorite } from '../../domain/annotations';
import type { Verse } from '../../domain/verse';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { PAGE_SIZE } from '../pagination';
import { selectCount } from '../select-count';
import { listVerses } from '../verses/verse-store';

/** A verse that is already a favorite keeps its source and date. */
export async function insertFavorites(executor: SqlExecutor, favorites: readonly Favorite[]): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO favorites (verse_id, source, created_at)
     SELECT value ->> 'verseId', value ->> 'source', value ->> 'createdAt' FROM json_each(?) WHERE true
     ON CONFLICT (verse_id) DO NOTHING`,
    [JSON.stringify(favorites)],
  );
}

export async function deleteFavorites(executor: SqlExecutor, verseIds: readonly number[]): Promise<void> {
  await executor.executeStatement('DELETE FROM favorites WHERE verse_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(verseIds),
  ]);
}

export async function listFavoriteVerseIds(executor: SqlExecutor, range: VerseRange): Promise<number[]> {
  const rows = await executor.selectRows<{ verseId: number }>(
    'SELECT verse_id AS verseId FROM favorites WHERE verse_id BETWEEN ? AND ?',
    [range.startVerseId, range.endVerseId],
  );
  return rows.map((row) => row.verseId);
}

/** Returns one page of favorites, newest first. */
export function listFavorites(executor: SqlExecutor, offset: number = 0): Promise<Favorite[]> {
  return executor.selectRows<Favorite>(
    `SELECT verse_id AS verseId, source, created_at AS createdAt FROM favorites
     ORDER BY created_at DESC, verse_id LIMIT ? OFFSET ?`,
    [PAGE_SIZE, offset],
  );
}

export interface SavedVerse {
  favorite: Favorite;
  /** Null for a verse that the ASV omits. */
  verse: Verse | null;
}

/** Returns the page of `listFavorites` with the text of each verse. */
export async function listSavedVerses(executor: SqlExecutor, offset: number): Promise<SavedVerse[]> {
  const favorites = await listFavorites(executor, offset);
  const verses = await listVerses(
    executor,
    favorites.map((favorite) => favorite.verseId),
  );
  const versesById = new Map(verses.map((verse) => [verse.id, verse]));
  return favorites.map((favorite) => ({ favorite, verse: versesById.get(favorite.verseId) ?? null }));
}

export function countFavorites(executor: SqlExecutor): Promise<number> {
  return selectCount(executor, 'SELECT count(*) AS count FROM favorites');
}
