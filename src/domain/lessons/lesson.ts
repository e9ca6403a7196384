import { partition } from 'es-toolkit/array/partition';

import type { ChapterVerse } from '../verse';
import type { VerseRange } from '../verse-id';

export const MAX_LESSON_TITLE_LENGTH = 100;

export interface LessonPassage extends VerseRange {
  id: string;
  /** Empty when the passage has none. It is separate from the private note on a verse. */
  comment: string;
}

export interface Lesson<Passage extends LessonPassage = LessonPassage> {
  id: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  passages: Passage[];
}

export interface PassageWithVerses extends LessonPassage {
  verses: ChapterVerse[];
}

export function normalizeLessonTitle(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns `passages` with the passage `passageId` moved to `index`. */
export function reorderPassages<Passage extends LessonPassage>(
  passages: readonly Passage[],
  passageId: string,
  index: number,
): Passage[] {
  const [movedPassages, otherPassages] = partition(passages, ({ id }) => id === passageId);
  return [...otherPassages.slice(0, index), ...movedPassages, ...otherPassages.slice(index)];
}
