import { getBaseHeading } from './naves-index';
import type { ThemeDefinition } from './themes/theme-definition';
import { listDistinctRanges, type SourceSubtopic, type SourceTopic, type TopicTarget } from './topic-model';
import { getTopicKey } from '../../../src/domain/topics/topic-key';

/** Maps the `getTopicKey` of a name to what the name opens. */
export type NameIndex = ReadonlyMap<string, TopicTarget>;

const MIN_NAMED_SUBTOPIC_PASSAGE_COUNT = 3;

/** Names that see-also links or queries use for a Nave's heading that is worded differently. */
const HEADING_SYNONYMS = new Map([
  ['Adjudication at law', ['adjudication']],
  ['Animals', ['pets']],
  ['Ark', ['Noah’s ark', 'ark of the covenant']],
  ['Backsliders', ['backsliding']],
  ['Barrenness', ['infertility']],
  ['Betrayal', ['betrayed']],
  ['Depravity of man', ['depravity']],
  ['False teachers', ['false prophets']],
  ['Fear of God', ['fear of the Lord', 'fearing God']],
  ['Hatred', ['hate']],
  ['Jesus, the Christ', ['Jesus Christ']],
  ['John', ['John the Baptist']],
  ['Kingdom of heaven', ['kingdom of God']],
  ['Law', ['law of Moses']],
  ['Man', ['men']],
  ['Meteorology and celestial phenomena', ['meteorology']],
  ['Perjury', ['false witness']],
  ['Tattooing', ['tattoos']],
  ['Theft and thieves', ['stealing']],
  ['Tongues (the gift)', ['speaking in tongues']],
  ['Wife', ['wives']],
]);

/** Indexes titles, then their variants, then subtopic titles. Of two topics with one name, the larger keeps it. */
export function indexTopicNames(topics: readonly SourceTopic[]): NameIndex {
  const index = new Map<string, TopicTarget>();
  const addName = (name: string, topic: SourceTopic, subtopic: SourceSubtopic | null = null): void => {
    const key = getTopicKey(name);
    if (!index.has(key)) index.set(key, { topic, subtopic });
  };

  const topicsBySize = topics
    .map((topic) => ({ topic, passageCount: listDistinctRanges(topic.subtopics).length }))
    .sort((left, right) => right.passageCount - left.passageCount)
    .map(({ topic }) => topic);
  for (const topic of topicsBySize) addName(topic.title, topic);
  for (const topic of topicsBySize) {
    for (const variant of listTitleVariants(topic.title)) addName(variant, topic);
  }
  for (const topic of topicsBySize) {
    for (const subtopic of listNamedSubtopics(topic)) {
      addName(subtopic.title, topic, subtopic);
      addName(convertToPossessive(subtopic.title), topic, subtopic);
    }
  }
  return index;
}

/** Indexes each theme's title and aliases. Throws when two themes share a name. */
export function indexThemeAliases(themes: readonly ThemeDefinition[], topics: readonly SourceTopic[]): NameIndex {
  const index = new Map<string, TopicTarget>();
  for (const theme of themes) {
    const topic = topics.find(({ title }) => title === theme.title);
    if (!topic) throw new Error(`topics has no entry for the theme "${theme.title}"`);
    for (const key of [theme.title, ...theme.aliases.split(',')].map(getTopicKey)) {
      const otherTopic = index.get(key)?.topic;
      if (otherTopic && otherTopic !== topic) {
        throw new Error(`Themes "${otherTopic.title}" and "${theme.title}" share the alias "${key}"`);
      }
      index.set(key, { topic, subtopic: null });
    }
  }
  return index;
}

/** True for a subtopic title that is clear without its topic, such as "Parables of Jesus". */
export function includesTopicName(subtopic: SourceSubtopic, topic: SourceTopic): boolean {
  return subtopic.title.toLowerCase().endsWith(` ${getBaseHeading(topic.title).toLowerCase()}`);
}

function listTitleVariants(title: string): string[] {
  return [
    getBaseHeading(title), // "Olives" for "Olives, Mount of"
    title.replace(/^([^(]+), (.+)$/, '$2 $1'), // "Mount of Olives"
    title.replace(/^.+\((?!people)(\w+)\)$/, '$1'), // "donkey" for "Ass (donkey)"
    title.replace(/ and \w+$/, ''), // "Theft" for "Theft and thieves"
    ...(HEADING_SYNONYMS.get(title) ?? []),
  ];
}

/** Converts "Goodness of God" to "God’s Goodness". */
function convertToPossessive(title: string): string {
  return title.replace(/^(\w+) of God$/, 'God’s $1');
}

function listNamedSubtopics(topic: SourceTopic): SourceSubtopic[] {
  return topic.subtopics.filter(
    (subtopic) =>
      includesTopicName(subtopic, topic) && listDistinctRanges([subtopic]).length >= MIN_NAMED_SUBTOPIC_PASSAGE_COUNT,
  );
}
