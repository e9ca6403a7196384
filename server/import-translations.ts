import type { Client } from 'pg';

import type { SourceTranslation, SourceVerse } from './sources';

/** Imports the `translations` that the database lacks, in one transaction. Returns the imported ids. */
export async function importMissingTranslations(
  client: Client,
  translations: readonly SourceTranslation[],
): Promise<string[]> {
  const { rows: existingTranslations } = await client.query<{ id: string }>('SELECT id FROM translations');
  const existingIds = new Set(existingTranslations.map(({ id }) => id));
  const missingTranslations = translations.filter(({ id }) => !existingIds.has(id));

  await client.query('BEGIN');
  try {
    for (const { id, name, readVerses } of missingTranslations) {
      await client.query('INSERT INTO translations (id, name) VALUES ($1, $2)', [id, name]);
      await insertVerses(client, id, readVerses());
    }
    await client.query('COMMIT');
  } catch (error) {
    // ROLLBACK fails when the connection is lost, and must not hide `error`.
    await Promise.allSettled([client.query('ROLLBACK')]);
    throw error;
  }
  return missingTranslations.map(({ id }) => id);
}

async function insertVerses(client: Client, translationId: string, verses: readonly SourceVerse[]): Promise<void> {
  await client.query(
    `INSERT INTO verses (translation_id, book_id, chapter, verse, text)
     SELECT $1, "bookId", chapter, verse, text
     FROM json_to_recordset($2) AS source ("bookId" smallint, chapter smallint, verse smallint, text text)`,
    [translationId, JSON.stringify(verses)],
  );
}
