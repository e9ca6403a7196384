import type { Lesson } from '../lessons/lesson';
import { mergeTexts } from '../notes/merge-texts';

/** Merges two versions of one lesson. `newerLesson` supplies the title and the order, and other passages follow. */
export function mergeLessons(olderLesson: Lesson, newerLesson: Lesson): Lesson {
  const passages = newerLesson.passages.map((passage) => ({ ...passage }));
  for (const olderPassage of olderLesson.passages) {
    // The range identifies a passage, because one that was added separately on each device has two ids.
    const matchingPassage = passages.find(
      ({ startVerseId, endVerseId }) =>
        startVerseId === olderPassage.startVerseId && endVerseId === olderPassage.endVerseId,
    );
    if (matchingPassage) matchingPassage.comment = mergeTexts(olderPassage.comment, matchingPassage.comment);
    else passages.push({ ...olderPassage });
  }
  return { ...newerLesson, passages };
}
