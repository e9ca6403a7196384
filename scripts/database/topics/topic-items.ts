import { resolveLinks } from './link-resolution';
import type { SourceSubtopic, TopicTarget } from './topic-model';
import { includesTopicName, type NameIndex } from './topic-names';
import type { VerseRange } from '../../../src/domain/verse-id';

export type SourceItem =
  | { kind: 'label'; text: string }
  | { kind: 'passage'; range: VerseRange }
  | { kind: 'link'; text: string; target: TopicTarget };

/** Flattens `subtopic` into display order. The list is empty when it has no passage and no working link. */
export function listSourceItems(subtopic: SourceSubtopic, topicTitle: string, names: NameIndex): SourceItem[] {
  const items: SourceItem[] = [];
  for (const { label, ranges, links } of subtopic.entries) {
    if (label !== '') items.push({ kind: 'label', text: label });
    for (const range of ranges) items.push({ kind: 'passage', range });
    for (const target of resolveLinks(links, subtopic.navesHeading ?? topicTitle, names)) {
      items.push({ kind: 'link', text: formatTargetTitle(target), target });
    }
  }
  return items.every((item) => item.kind === 'label') ? [] : items;
}

/** Formats "Sin", "Forgiveness of sin" or "Peace: Spiritual". */
export function formatTargetTitle({ topic, subtopic }: TopicTarget): string {
  if (!subtopic) return topic.title;
  return includesTopicName(subtopic, topic) ? subtopic.title : `${topic.title}: ${subtopic.title}`;
}
