import type { Scenario } from './scenario';
import { pressButton, pressListen, pressVerse, toggleStandIn } from './steps';

export const READER_SCENARIOS: readonly Scenario[] = [
  { name: 'library', sampleName: 'typical', path: '/library', expectedText: 'For God so loved' },
  { name: 'library-empty', path: '/library', expectedText: 'In the beginning' },
  { name: 'library-long', sampleName: 'longContent', path: '/library', expectedText: 'Make haste' },
  { name: 'book', sampleName: 'typical', path: '/book/43', expectedText: '2 opened' },
  { name: 'book-long', path: '/book/19', expectedText: '150 chapters' },
  { name: 'reader', sampleName: 'typical', path: '/read/43/1', expectedText: 'In the beginning was the Word' },
  { name: 'reader-long-book-name', sampleName: 'longContent', path: '/read/22/2', expectedText: 'rose of Sharon' },
  { name: 'reader-long-verse', sampleName: 'longContent', path: '/read/17/8?verse=9', expectedText: 'month Sivan' },
  { name: 'reader-long-psalm-title', path: '/read/19/18', expectedText: 'For the Chief Musician' },
  { name: 'reader-omitted-verse', path: '/read/44/8?verse=36&endVerse=38', expectedText: 'a certain water' },
  {
    name: 'reader-plan-passage',
    sampleName: 'typical',
    path: '/read/19/23?planDay=9&passageIndex=2',
    performSteps: (page) => page.getByRole('button', { name: 'Mark as read' }).hover(),
    expectedText: 'Passage 3 of 3',
  },
  {
    name: 'reader-plan-passage-done',
    sampleName: 'typical',
    path: '/read/19/23?planDay=9&passageIndex=2',
    performSteps: (page) => pressButton(page, 'Mark as read'),
    expectedText: 'Marked as read',
  },
  {
    name: 'reader-verse-actions-sheet',
    sampleName: 'typical',
    path: '/read/43/1',
    performSteps: (page) => pressVerse(page, 1),
    expectedText: 'Compare translations',
  },
  {
    name: 'reader-verse-actions-sheet-long',
    path: '/read/22/2',
    async performSteps(page) {
      for (const verseNumber of [1, 3, 4]) await pressVerse(page, verseNumber);
    },
    expectedText: 'Related to verse 1',
  },
  {
    name: 'reader-text-sheet',
    sampleName: 'typical',
    path: '/read/43/1',
    performSteps: (page) => pressButton(page, 'Text settings'),
    expectedText: 'Line spacing',
  },
  {
    name: 'reader-chapter-sheet',
    sampleName: 'typical',
    path: '/read/43/1',
    performSteps: (page) => pressButton(page, /choose a chapter$/),
    expectedText: /^21$/,
  },
  {
    name: 'reader-book-sheet',
    path: '/read/43/1',
    async performSteps(page) {
      await pressButton(page, /choose a chapter$/);
      await pressButton(page, 'All books');
    },
    expectedText: 'Gospels and Acts',
  },
  {
    name: 'reader-speech',
    sampleName: 'typical',
    path: '/read/19/23',
    async performSteps(page) {
      await pressListen(page);
      await pressButton(page, 'Next verse');
    },
    expectedText: '1.0×',
  },
  {
    name: 'reader-speech-rate-sheet',
    path: '/read/19/23',
    async performSteps(page) {
      await pressListen(page);
      await pressButton(page, /^Speech rate/);
    },
    expectedText: 'Speed',
  },
  {
    name: 'reader-speech-unavailable',
    path: '/read/19/23',
    async performSteps(page) {
      await toggleStandIn(page, 'Remove voices');
      await pressListen(page);
    },
    expectedText: 'Speech unavailable on this device',
  },
];
