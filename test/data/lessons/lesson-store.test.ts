import { openNodeDatabase } from '../../../scripts/node-database';
import {
  changeLesson,
  deleteLesson,
  getLesson,
  listLessonSummaries,
  restoreLesson,
} from '../../../src/data/lessons/lesson-store';
import {
  appendPassages,
  deletePassage,
  listPassages,
  movePassage,
  restorePassage,
  restorePassageComment,
} from '../../../src/data/lessons/passage-store';
import {
  createTestLesson,
  GENESIS_50_20,
  listPassageReferences,
  MATTHEW_18_22,
  PSALM_103_12,
} from '../../support/lesson-fixtures';

let database;

beforeEach(async () => {
  database = await openNodeDatabase();
});

it('appends passages in the given order', async () => {
  const lessonId = await createTestLesson(database, { ranges: [PSALM_103_12] });

  await appendPassages(database, lessonId, [MATTHEW_18_22, GENESIS_50_20]);

  expect(await listPassageReferences(database, lessonId)).toEqual(['Psalm 103:12', 'Matthew 18:22', 'Genesis 50:20']);
});

it('skips a passage that the lesson already has', async () => {
  const lessonId = await createTestLesson(database, { ranges: [PSALM_103_12] });

  await appendPassages(database, lessonId, [PSALM_103_12, GENESIS_50_20, GENESIS_50_20]);

  expect(await listPassageReferences(database, lessonId)).toEqual(['Psalm 103:12', 'Genesis 50:20']);
});

it.each([
  [0, 2, ['Genesis 50:20', 'Psalm 103:12', 'Matthew 18:22']],
  [2, 0, ['Psalm 103:12', 'Matthew 18:22', 'Genesis 50:20']],
])('moves the passage at index %i to index %i', async (fromIndex, index, expected) => {
  const lessonId = await createTestLesson(database);
  const passages = await listPassages(database, lessonId);

  await movePassage(database, lessonId, { passage: passages[fromIndex], index });

  expect(await listPassageReferences(database, lessonId)).toEqual(expected);
});

it('restores a deleted passage with its comment and index', async () => {
  const lessonId = await createTestLesson(database, { comment: 'Open with this' });
  const passages = await listPassages(database, lessonId);
  await deletePassage(database, lessonId, passages[0].id);

  await restorePassage(database, lessonId, { passage: passages[0], index: 0 });

  expect(await listPassages(database, lessonId)).toEqual(passages);
});

it('keeps a newer comment when it restores a deleted one', async () => {
  const lessonId = await createTestLesson(database, { comment: 'Newer' });
  const [{ id }] = await listPassages(database, lessonId);

  await restorePassageComment(database, lessonId, { id, comment: 'Deleted' });

  expect((await listPassages(database, lessonId))[0].comment).toBe('Newer\n\nDeleted');
});

it('deletes the passages with their lesson', async () => {
  const lessonId = await createTestLesson(database);

  await deleteLesson(database, lessonId);

  expect(await listPassages(database, lessonId)).toEqual([]);
});

it('restores a deleted lesson unchanged', async () => {
  const lesson = await getLesson(database, await createTestLesson(database, { comment: 'Open with this' }));
  await deleteLesson(database, lesson.id);

  await restoreLesson(database, lesson);

  expect(await getLesson(database, lesson.id)).toEqual(lesson);
});

it('lists the most recently changed lesson first', async () => {
  const lessonId = await createTestLesson(database, { title: 'Changed' });
  await createTestLesson(database, { title: 'Unchanged' });

  await changeLesson(database, { lessonId, updatedAt: 2_000 }, async () => {});

  expect((await listLessonSummaries(database)).map(({ title }) => title)).toEqual(['Changed', 'Unchanged']);
});
