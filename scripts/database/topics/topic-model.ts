import { uniqBy } from 'es-toolkit/array';

import type { NavesEntry } from './naves-index';
import type { VerseRange } from '../../../src/domain/verse-id';

export type SubtopicEntry = Pick<NavesEntry, 'label' | 'ranges' | 'links'>;

/** A Nave's subtopic is one object, shared by its topic and every theme that maps it. */
export interface SourceSubtopic {
  title: string;
  /** Null for a subtopic that only a theme has. */
  navesHeading: string | null;
  entries: SubtopicEntry[];
}

export interface SourceTopic {
  title: string;
  description: string | null;
  isTheme: boolean;
  subtopics: SourceSubtopic[];
}

/** What an alias or a see-also link opens. A null `subtopic` stands for the whole topic. */
export interface TopicTarget {
  topic: SourceTopic;
  subtopic: SourceSubtopic | null;
}

export function listDistinctRanges(subtopics: readonly SourceSubtopic[]): VerseRange[] {
  const ranges = subtopics.flatMap((subtopic) => subtopic.entries).flatMap((entry) => entry.ranges);
  return uniqBy(ranges, (range) => `${range.startVerseId}-${range.endVerseId}`);
}

export function hasPassages(subtopic: SourceSubtopic): boolean {
  return subtopic.entries.some((entry) => entry.ranges.length > 0);
}

export function listLinks(subtopic: SourceSubtopic): string[] {
  return subtopic.entries.flatMap((entry) => entry.links);
}
