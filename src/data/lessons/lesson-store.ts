import { appendPassages, insertPassages, listPassages } from './passage-store';
import type { Lesson } from '../../domain/lessons/lesson';
import type { VerseRange } from '../../domain/verse-id';
import type { Database, SqlExecutor } from '../../services/database';
import { selectCount } from '../select-count';

export interface LessonSummary {
  id: string;
  title: string;
  updatedAt: number;
  passageCount: number;
}

export interface NewLesson {
  title: string;
  ranges: readonly VerseRange[];
}

/** Returns every lesson, the most recently changed first. */
export function listLessonSummaries(executor: SqlExecutor): Promise<LessonSummary[]> {
  return executor.selectRows<LessonSummary>(
    `SELECT id, title, updated_at AS updatedAt,
       (SELECT count(*) FROM lesson_passages WHERE lesson_id = lessons.id) AS passageCount
     FROM lessons ORDER BY updated_at DESC, rowid DESC`,
  );
}

export function countLessons(executor: SqlExecutor): Promise<number> {
  return selectCount(executor, 'SELECT count(*) AS count FROM lessons');
}

export async function getLesson(executor: SqlExecutor, lessonId: string): Promise<Lesson | null> {
  const [row] = await executor.selectRows<Omit<Lesson, 'passages'>>(
    'SELECT id, title, created_at AS createdAt, updated_at AS updatedAt FROM lessons WHERE id = ?',
    [lessonId],
  );
  return row ? { ...row, passages: await listPassages(executor, lessonId) } : null;
}

/** Returns the id of the new lesson. */
export function createLesson(database: Database, { title, ranges }: NewLesson, createdAt: number): Promise<string> {
  return database.runInTransaction(async (transaction) => {
    const [row] = await transaction.selectRows<{ id: string }>(
      'INSERT INTO lessons (title, created_at, updated_at) VALUES (?, ?, ?) RETURNING id',
      [title, createdAt, createdAt],
    );
    if (!row) throw new Error('INSERT INTO lessons returned no id');
    await appendPassages(transaction, row.id, ranges);
    return row.id;
  });
}

/** Runs `applyChange` and sets the lesson's `updated_at`, in one transaction. */
export function changeLesson<Result>(
  database: Database,
  { lessonId, updatedAt }: { lessonId: string; updatedAt: number },
  applyChange: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runInTransaction(async (transaction) => {
    await transaction.executeStatement('UPDATE lessons SET updated_at = ? WHERE id = ?', [updatedAt, lessonId]);
    return applyChange(transaction);
  });
}

export async function updateLessonTitle(executor: SqlExecutor, lessonId: string, title: string): Promise<void> {
  await executor.executeStatement('UPDATE lessons SET title = ? WHERE id = ?', [title, lessonId]);
}

/** The foreign key deletes the lesson's passages. */
export async function deleteLesson(executor: SqlExecutor, lessonId: string): Promise<void> {
  await executor.executeStatement('DELETE FROM lessons WHERE id = ?', [lessonId]);
}

/** Reverses `deleteLesson`, with the same ids and dates. */
export function restoreLesson(database: Database, lesson: Lesson): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await transaction.executeStatement('INSERT INTO lessons (id, title, created_at, updated_at) VALUES (?, ?, ?, ?)', [
      lesson.id,
      lesson.title,
      lesson.createdAt,
      lesson.updatedAt,
    ]);
    await insertPassages(transaction, lesson.id, lesson.passages);
  });
}
