import { compact, minBy, uniqWith } from 'es-toolkit/array';

import { hasPassages, listLinks, type SourceSubtopic, type SourceTopic, type TopicTarget } from './topic-model';
import type { NameIndex } from './topic-names';
import { getTopicKey, listKeyInflections } from '../../../src/domain/topics/topic-key';

const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'for', 'from', 'in', 'of', 'the', 'to', 'with']);

/** Words are compared by their first letters, so "prayer" matches "prayers". */
const STEM_LENGTH = 6;

/** A longer title is a sentence, which can contain the words of a link by chance. */
const MAX_SUBTOPIC_TITLE_LENGTH = 60;

const MAX_REDIRECT_COUNT = 2;

/**
 * Resolves a link such as "Sin, forgiveness of" or "Faith in Christ". The leading words name the topic, and the
 * remaining words select a subtopic when one has them all. Returns null when the link names no topic.
 */
export function resolveLink(link: string, names: NameIndex): TopicTarget | null {
  const words = link.split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    const target = findTarget(name, names);
    if (!target) continue;
    const qualifier = words.slice(wordCount).join(' ');
    const subtopic = target.subtopic ?? findSubtopic(target.topic, qualifier);
    // "Book of Esther" is not the topic "Book", so a name that no punctuation ends needs a matching subtopic.
    const isCompleteName = qualifier === '' || /[,;:.]$/.test(name) || qualifier.startsWith('(');
    if (subtopic || isCompleteName) return { topic: target.topic, subtopic };
  }
  return null;
}

/** Resolves `links` of `sourceTitle`, without repeats and without links to the whole source topic. */
export function resolveLinks(links: readonly string[], sourceTitle: string, names: NameIndex): TopicTarget[] {
  const targets = compact(links.map((link) => resolveLink(link, names)));
  return uniqWith(targets, (left, right) => left.topic === right.topic && left.subtopic === right.subtopic).filter(
    ({ topic, subtopic }) => topic.title !== sourceTitle || subtopic !== null,
  );
}

/** Replaces each topic that has no passages by its first link that has some, or drops it when there is none. */
export function resolveRedirects(names: NameIndex): NameIndex {
  const resolvedNames = new Map<string, TopicTarget>();
  for (const [key, target] of names) {
    const resolvedTarget = followRedirect(target, names, MAX_REDIRECT_COUNT);
    if (resolvedTarget) resolvedNames.set(key, resolvedTarget);
  }
  return resolvedNames;
}

function followRedirect(
  target: TopicTarget,
  names: NameIndex,
  remainingRedirectCount: number,
): TopicTarget | undefined {
  const { title, subtopics } = target.topic;
  if (subtopics.some(hasPassages)) return target;
  if (remainingRedirectCount === 0) return undefined;
  return resolveLinks(subtopics.flatMap(listLinks), title, names)
    .map((linkTarget) => followRedirect(linkTarget, names, remainingRedirectCount - 1))
    .find((resolvedTarget) => resolvedTarget !== undefined);
}

function findTarget(name: string, names: NameIndex): TopicTarget | undefined {
  return listKeyInflections(getTopicKey(name))
    .map((key) => names.get(key))
    .find((target) => target !== undefined);
}

function findSubtopic(topic: SourceTopic, qualifier: string): SourceSubtopic | null {
  const qualifierStems = listStems(qualifier);
  if (qualifierStems.length === 0) return null;
  const matchingSubtopics = topic.subtopics.filter((subtopic) => {
    if (!hasPassages(subtopic) || subtopic.title.length > MAX_SUBTOPIC_TITLE_LENGTH) return false;
    const titleStems = listStems(subtopic.title);
    return qualifierStems.every((stem) => titleStems.includes(stem));
  });
  return minBy(matchingSubtopics, (subtopic) => subtopic.title.length) ?? null;
}

function listStems(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.slice(0, STEM_LENGTH));
}
