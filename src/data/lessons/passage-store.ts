import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { reorderPassages, type LessonPassage } from '../../domain/lessons/lesson';
import { mergeTexts } from '../../domain/notes/merge-texts';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

export function listPassages(executor: SqlExecutor, lessonId: string): Promise<LessonPassage[]> {
  return executor.selectRows<LessonPassage>(
    `SELECT id, start_verse_id AS startVerseId, end_verse_id AS endVerseId, comment
     FROM lesson_passages WHERE lesson_id = ? ORDER BY position, id`,
    [lessonId],
  );
}

function getRangeKey({ startVerseId, endVerseId }: VerseRange): string {
  return `${startVerseId}-${endVerseId}`;
}

/** Appends the `ranges` that the lesson does not have yet, in order, and returns their count. */
export async function appendPassages(
  transaction: SqlExecutor,
  lessonId: string,
  ranges: readonly VerseRange[],
): Promise<number> {
  const existingPassages = await listPassages(transaction, lessonId);
  const newRanges = differenceBy(uniqBy(ranges, getRangeKey), existingPassages, getRangeKey);
  await transaction.executeStatement(
    `INSERT INTO lesson_passages (lesson_id, position, start_verse_id, end_verse_id)
     SELECT ?, (SELECT ifnull(max(position) + 1, 0) FROM lesson_passages WHERE lesson_id = ?) + key,
       value ->> 'startVerseId', value ->> 'endVerseId'
     FROM json_each(?)`,
    [lessonId, lessonId, JSON.stringify(newRanges)],
  );
  return newRanges.length;
}

/** Inserts `passages` with their own ids and comments, at positions that start from 0. */
export async function insertPassages(
  executor: SqlExecutor,
  lessonId: string,
  passages: readonly LessonPassage[],
): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO lesson_passages (id, lesson_id, position, start_verse_id, end_verse_id, comment)
     SELECT value ->> 'id', ?, key, value ->> 'startVerseId', value ->> 'endVerseId', value ->> 'comment'
     FROM json_each(?)`,
    [lessonId, JSON.stringify(passages)],
  );
}

export interface PassagePosition {
  passage: LessonPassage;
  index: number;
}

export async function movePassage(
  transaction: SqlExecutor,
  lessonId: string,
  { passage, index }: PassagePosition,
): Promise<void> {
  const passages = await listPassages(transaction, lessonId);
  const orderedIds = reorderPassages(passages, passage.id, index).map(({ id }) => id);
  await transaction.executeStatement(
    'UPDATE lesson_passages SET position = ordered.key FROM json_each(?) AS ordered WHERE lesson_passages.id = ordered.value',
    [JSON.stringify(orderedIds)],
  );
}

export async function deletePassage(executor: SqlExecutor, lessonId: string, passageId: string): Promise<void> {
  await executor.executeStatement('DELETE FROM lesson_passages WHERE lesson_id = ? AND id = ?', [lessonId, passageId]);
}

/** Reverses `deletePassage`. */
export async function restorePassage(
  transaction: SqlExecutor,
  lessonId: string,
  position: PassagePosition,
): Promise<void> {
  await insertPassages(transaction, lessonId, [position.passage]);
  await movePassage(transaction, lessonId, position);
}

type PassageComment = Pick<LessonPassage, 'id' | 'comment'>;

export async function updatePassageComment(
  executor: SqlExecutor,
  lessonId: string,
  { id, comment }: PassageComment,
): Promise<void> {
  await executor.executeStatement('UPDATE lesson_passages SET comment = ? WHERE lesson_id = ? AND id = ?', [
    comment,
    lessonId,
    id,
  ]);
}

/** Reverses the deletion of `comment`, and keeps any comment that was written since. */
export async function restorePassageComment(
  transaction: SqlExecutor,
  lessonId: string,
  { id, comment }: PassageComment,
): Promise<void> {
  const passages = await listPassages(transaction, lessonId);
  const currentComment = passages.find((passage) => passage.id === id)?.comment ?? '';
  await updatePassageComment(transaction, lessonId, { id, comment: mergeTexts(currentComment, comment) });
}
