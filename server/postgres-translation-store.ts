import type { Pool, QueryResultRow } from 'pg';

import { HttpError } from './http-error';
import type { TranslationStore } from './translation-store';
import type { Translation, TranslationVerse } from '../src/domain/translation-contract';

export function createPostgresTranslationStore(pool: Pool): TranslationStore {
  return {
    listTranslations: () => selectRows<Translation>(pool, 'SELECT id, name FROM translations ORDER BY id'),

    listChapterVerses: ({ translationId, bookId, chapter }) =>
      selectRows<TranslationVerse>(
        pool,
        'SELECT verse, text FROM verses WHERE translation_id = $1 AND book_id = $2 AND chapter = $3 ORDER BY verse',
        [translationId, bookId, chapter],
      ),
  };
}

/** The statements are fixed and their parameters are validated, so any failure is reported as an outage. */
async function selectRows<Row extends QueryResultRow>(pool: Pool, sql: string, parameters?: unknown[]): Promise<Row[]> {
  try {
    const { rows } = await pool.query<Row>(sql, parameters);
    return rows;
  } catch (cause) {
    throw new HttpError(503, 'The database is unavailable', { cause });
  }
}
