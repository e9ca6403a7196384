import { uniq } from 'es-toolkit/array';

import { SEE_ALSO_TITLE } from './naves-topics';
import { formatPassage, parsePassageList } from './passage-notation';
import { selectClosestPassages } from './passage-ranking';
import type { ThemeDefinition } from './themes/theme-definition';
import {
  listDistinctRanges,
  listLinks,
  type SourceSubtopic,
  type SourceTopic,
  type SubtopicEntry,
} from './topic-model';
import { coversWholeChapters, type VerseRange } from '../../../src/domain/verse-id';
import type { CrossReferenceGraph } from '../cross-references/cross-reference-graph';

export interface ThemeSources {
  navesTopics: readonly SourceTopic[];
  verseIds: ReadonlySet<number>;
  graph: CrossReferenceGraph;
}

const MIN_KEY_PASSAGE_COUNT = 15;
const MAX_KEY_PASSAGE_COUNT = 25;
const SUBTOPIC_SEPARATOR = ' > ';

/** Throws when `theme` has an invalid key passage, or names a Nave's heading or subtopic that does not exist. */
export function createThemeTopic(theme: ThemeDefinition, { navesTopics, verseIds, graph }: ThemeSources): SourceTopic {
  const keyRanges = parseKeyPassages(theme, verseIds);
  const replacesNavesTopic = navesTopics.some((topic) => topic.title === theme.title);
  const navesEntries = replacesNavesTopic ? [...theme.navesEntries, theme.title] : theme.navesEntries;

  const mappedSubtopics = uniq(navesEntries.flatMap((entry) => findNavesSubtopics(theme, entry, navesTopics)));
  const navesSubtopics = mappedSubtopics.filter((subtopic) => subtopic.title !== SEE_ALSO_TITLE);
  const links = mappedSubtopics.filter((subtopic) => subtopic.title === SEE_ALSO_TITLE).flatMap(listLinks);
  const closestRanges = selectClosestPassages(listDistinctRanges(navesSubtopics), keyRanges, graph);
  return {
    title: theme.title,
    description: null,
    isTheme: true,
    subtopics: [
      createThemeSubtopic('Key passages', { ranges: keyRanges }),
      createThemeSubtopic('Closely related passages', { ranges: closestRanges }),
      ...navesSubtopics,
      createThemeSubtopic(SEE_ALSO_TITLE, { links }),
    ],
  };
}

/** Throws unless each of `ranges` starts and ends, in that order, at a member of `verseIds`. */
export function assertValidRanges(title: string, ranges: readonly VerseRange[], verseIds: ReadonlySet<number>): void {
  for (const range of ranges) {
    const hasValidEnd = coversWholeChapters(range) || verseIds.has(range.endVerseId);
    if (!verseIds.has(range.startVerseId) || !hasValidEnd || range.startVerseId > range.endVerseId) {
      throw new Error(`Topic "${title}" has the invalid reference "${formatPassage(range)}"`);
    }
  }
}

function parseKeyPassages({ title, keyPassages }: ThemeDefinition, verseIds: ReadonlySet<number>): VerseRange[] {
  const ranges = parsePassageList(keyPassages);
  assertValidRanges(title, ranges, verseIds);
  if (ranges.length < MIN_KEY_PASSAGE_COUNT || ranges.length > MAX_KEY_PASSAGE_COUNT) {
    throw new RangeError(
      `Theme "${title}" must have ${MIN_KEY_PASSAGE_COUNT} to ${MAX_KEY_PASSAGE_COUNT} keyPassages, received ${ranges.length}`,
    );
  }
  return ranges;
}

function findNavesSubtopics(
  theme: ThemeDefinition,
  navesEntry: string,
  navesTopics: readonly SourceTopic[],
): SourceSubtopic[] {
  const [heading, subtopicTitle] = navesEntry.split(SUBTOPIC_SEPARATOR);
  const topicSubtopics = navesTopics.find((topic) => topic.title === heading)?.subtopics ?? [];
  const subtopics = topicSubtopics.filter(({ title }) => subtopicTitle === undefined || title === subtopicTitle);
  if (subtopics.length === 0) throw new Error(`Theme "${theme.title}" has the unknown Nave's entry "${navesEntry}"`);
  return subtopics;
}

function createThemeSubtopic(title: string, { ranges = [], links = [] }: Partial<SubtopicEntry>): SourceSubtopic {
  return { title, navesHeading: null, entries: [{ label: '', ranges, links }] };
}
