import { createLesson } from '../../src/data/lessons/lesson-store';
import { listPassages, updatePassageComment } from '../../src/data/lessons/passage-store';
import { formatRangeReference } from '../../src/domain/reference-format';

export const MATTHEW_18_22 = { startVerseId: 40_018_022, endVerseId: 40_018_022 };
export const GENESIS_50_20 = { startVerseId: 1_050_020, endVerseId: 1_050_020 };
export const PSALM_103_12 = { startVerseId: 19_103_012, endVerseId: 19_103_012 };

/** Creates a lesson with `comment` on its first passage, and returns its id. */
export async function createTestLesson(
  database,
  { title = 'Seventy times seven', ranges = [MATTHEW_18_22, GENESIS_50_20, PSALM_103_12], comment = '' } = {},
) {
  const lessonId = await createLesson(database, { title, ranges }, 1_000);
  const [firstPassage] = await listPassages(database, lessonId);
  if (firstPassage) await updatePassageComment(database, lessonId, { id: firstPassage.id, comment });
  return lessonId;
}

export async function listPassageReferences(database, lessonId) {
  const passages = await listPassages(database, lessonId);
  return passages.map(formatRangeReference);
}
