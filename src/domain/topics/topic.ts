import type { PassagePreview } from '../passage-preview';

export const TOPICS_PATH = '/topics';

/** A topic, or one subtopic of it when `subtopicId` is not null. */
export interface TopicLocation {
  slug: string;
  subtopicId: number | null;
}

export interface TopicLink extends TopicLocation {
  title: string;
}

export interface TopicSummary extends TopicLink {
  isTheme: boolean;
  passageCount: number;
}

export interface Subtopic {
  id: number;
  title: string;
  /** The Nave's heading that the subtopic comes from. Null for a theme's own subtopics. */
  navesHeading: string | null;
  passageCount: number;
}

export interface Topic {
  slug: string;
  title: string;
  description: string | null;
  isTheme: boolean;
  /** A passage that is in several subtopics counts once. */
  passageCount: number;
  subtopics: Subtopic[];
}

/** One row of the topic screen. `key` is unique within the topic. */
export type TopicItem = { key: string } & (
  | { kind: 'subtopic'; subtopic: Subtopic }
  | { kind: 'label'; text: string }
  | { kind: 'passage'; passage: PassagePreview }
  | { kind: 'link'; link: TopicLink }
);

export function buildTopicPath({ slug, subtopicId }: TopicLocation): string {
  return subtopicId === null ? `${TOPICS_PATH}/${slug}` : `${TOPICS_PATH}/${slug}?subtopicId=${subtopicId}`;
}

/** Formats "Nave’s · Care" for a subtopic that a theme takes from Nave's. Other subtopics have no source label. */
export function formatSubtopicSource({ isTheme }: Topic, { navesHeading }: Subtopic): string | undefined {
  return isTheme && navesHeading !== null ? `Nave’s · ${navesHeading}` : undefined;
}
