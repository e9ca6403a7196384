import type { Scenario } from './scenario';
import { enterText, pressButton, selectOption } from './steps';

export const TOPIC_SCENARIOS: readonly Scenario[] = [
  { name: 'topics', path: '/topics', expectedText: 'Anxiety' },
  { name: 'topics-letter', path: '/topics', performSteps: (page) => selectOption(page, 'A'), expectedText: 'Aaron' },
  {
    name: 'topics-no-match',
    path: '/topics',
    performSteps: (page) => enterText(page, 'Search topics', 'xylophone'),
    expectedText: 'No topics match',
  },
  { name: 'topic', path: '/topics/forgiveness', expectedText: 'Key passages' },
  {
    name: 'topic-subtopics-sheet',
    path: '/topics/prayer',
    performSteps: (page) => pressButton(page, 'Subtopics'),
    expectedText: 'All passages',
  },
  {
    name: 'topic-subtopic',
    path: '/topics/prayer',
    async performSteps(page) {
      await pressButton(page, 'Subtopics');
      await selectOption(page, /^Key passages/);
    },
    expectedText: 'Show the whole topic',
  },
  { name: 'related-verses', path: '/related/43003016', expectedText: 'Closest first' },
  { name: 'related-verses-empty', path: '/related/44008037', expectedText: 'No related verses' },
  { name: 'related-verses-long', path: '/related/17008009', expectedText: 'Esther 8:9' },
];
