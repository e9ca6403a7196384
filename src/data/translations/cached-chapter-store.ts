import { buildTranslationChapter } from '../../domain/translation-chapter';
import type { ChapterRequest, ChapterResponse, TranslationVerse } from '../../domain/translation-contract';
import type { Chapter } from '../../domain/verse';
import type { SqlExecutor } from '../../services/database';

interface CachedChapter extends ChapterResponse {
  fetchedAt: number;
}

export async function getCachedChapter(executor: SqlExecutor, request: ChapterRequest): Promise<Chapter | null> {
  const [row] = await executor.selectRows<{ versesJson: string }>(
    'SELECT verses_json AS versesJson FROM cached_chapters WHERE translation_id = ? AND book_id = ? AND chapter = ?',
    [request.translationId, request.bookId, request.chapter],
  );
  if (!row) return null;
  const verses: TranslationVerse[] = JSON.parse(row.versesJson);
  return buildTranslationChapter(request, verses);
}

/** `verses` must come from a `TranslationSource`, which has validated them. */
export async function upsertCachedChapter(
  executor: SqlExecutor,
  { translationId, bookId, chapter, verses, fetchedAt }: CachedChapter,
): Promise<void> {
  await executor.executeStatement(
    `INSERT OR REPLACE INTO cached_chapters (translation_id, book_id, chapter, verses_json, fetched_at)
     VALUES (?, ?, ?, ?, ?)`,
    [translationId, bookId, chapter, JSON.stringify(verses), fetchedAt],
  );
}
