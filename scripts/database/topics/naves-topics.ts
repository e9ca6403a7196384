import { groupBy, partition, takeWhile } from 'es-toolkit/array';

import type { NavesEntry } from './naves-index';
import { hasPassages, listLinks, type SourceSubtopic, type SourceTopic } from './topic-model';

export const SEE_ALSO_TITLE = 'See also';
const UNLABELLED_SUBTOPIC_TITLE = 'Other passages';

export function groupNavesTopics(entries: readonly NavesEntry[]): SourceTopic[] {
  const entriesByHeading = groupBy(entries, (entry) => entry.heading);
  return Object.entries(entriesByHeading).map(([heading, topicEntries]) => createTopic(heading, topicEntries));
}

function createTopic(heading: string, entries: readonly NavesEntry[]): SourceTopic {
  const allSubtopics = groupSubtopics(heading, entries);
  const definitions = takeWhile(allSubtopics, isDefinition);
  const [linkSubtopics, subtopics] = partition(
    allSubtopics.slice(definitions.length),
    (subtopic) => subtopic.title === '' && !hasPassages(subtopic),
  );
  const seeAlsoSubtopic = {
    title: SEE_ALSO_TITLE,
    navesHeading: heading,
    entries: [{ label: '', ranges: [], links: linkSubtopics.flatMap(listLinks) }],
  };
  return {
    title: heading,
    description: definitions.map(({ title }) => title).join('. ') || null,
    isTheme: false,
    subtopics: [
      ...subtopics.map((subtopic) => ({ ...subtopic, title: subtopic.title || UNLABELLED_SUBTOPIC_TITLE })),
      seeAlsoSubtopic,
    ],
  };
}

/** Each top-level entry starts a subtopic, and the nested entries after it belong to that subtopic. */
function groupSubtopics(heading: string, entries: readonly NavesEntry[]): SourceSubtopic[] {
  const subtopics: SourceSubtopic[] = [];
  for (const { isNested, label, ranges, links } of entries) {
    const parent = subtopics.at(-1);
    if (isNested && parent) parent.entries.push({ label, ranges, links });
    else subtopics.push({ title: label, navesHeading: heading, entries: [{ label: '', ranges, links }] });
  }
  return subtopics;
}

/** A definition is a label with nothing under it, such as "Daughter of Saul". */
function isDefinition(subtopic: SourceSubtopic): boolean {
  return subtopic.entries.length === 1 && !hasPassages(subtopic) && listLinks(subtopic).length === 0;
}
