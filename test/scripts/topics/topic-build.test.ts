import { range } from 'es-toolkit/math';

import { resolveLink, resolveRedirects } from '../../../scripts/database/topics/link-resolution';
import { groupNavesTopics } from '../../../scripts/database/topics/naves-topics';
import { formatPassageList, parsePassageList } from '../../../scripts/database/topics/passage-notation';
import { selectClosestPassages } from '../../../scripts/database/topics/passage-ranking';
import { createThemeTopic } from '../../../scripts/database/topics/theme-topics';
import type { ThemeDefinition } from '../../../scripts/database/topics/themes/theme-definition';
import { formatTargetTitle } from '../../../scripts/database/topics/topic-items';
import { indexThemeAliases, indexTopicNames } from '../../../scripts/database/topics/topic-names';

function createEntry(heading: string, label: string, passages: string, links: string[] = []) {
  return { heading, isNested: false, label, ranges: parsePassageList(passages), links };
}

const NAVES_TOPICS = groupNavesTopics([
  createEntry('Sin', 'Confession of sin', 'Gen 1:1'),
  createEntry('Sin', 'Forgiveness of sin', 'Gen 1:2'),
  createEntry('Faith', 'In Christ', 'Gen 1:3'),
  createEntry('Minister, Christian', 'Duties', 'Gen 1:4'),
  createEntry('Book', 'General passages', 'Gen 1:5'),
  createEntry('Trust', '', '', ['Faith']),
  createEntry('Alpha', '', '', ['Omega']),
  createEntry('Omega', '', '', ['Alpha']),
]);

const KEY_PASSAGES = range(1, 16)
  .map((verse) => `Gen 1:${verse}`)
  .join('; ');
const THEME: ThemeDefinition = { title: 'Anxiety', aliases: 'worry', keyPassages: KEY_PASSAGES, navesEntries: [] };

function createTheme(overrides: Partial<ThemeDefinition>) {
  return createThemeTopic(
    { ...THEME, ...overrides },
    {
      navesTopics: NAVES_TOPICS,
      verseIds: new Set(range(1_001_001, 1_001_032)),
      graph: { outgoingLinks: new Map(), incomingLinks: new Map() },
    },
  );
}

describe('createThemeTopic', () => {
  it.each(['Gen 1:32', 'Gen 1:30-32', 'Gen 1:5-4', 'Gen 51', 'Genesis 1:1'])('rejects the reference %s', (passage) => {
    expect(() => createTheme({ keyPassages: `${KEY_PASSAGES}; ${passage}` })).toThrow(`"${passage}"`);
  });

  it('rejects too few key passages', () => {
    expect(() => createTheme({ keyPassages: 'Gen 1:1' })).toThrow('must have 15 to 25 keyPassages, received 1');
  });

  it.each(['Worry', 'Sin > Wages of sin'])('rejects the Nave’s entry %s', (navesEntry) => {
    expect(() => createTheme({ navesEntries: [navesEntry] })).toThrow(`unknown Nave's entry "${navesEntry}"`);
  });

  it('appends the remaining subtopics of the Nave’s topic that it replaces', () => {
    const topic = createTheme({ title: 'Sin', navesEntries: ['Sin > Forgiveness of sin'] });

    const navesSubtopics = topic.subtopics.filter(({ navesHeading }) => navesHeading !== null);

    expect(navesSubtopics.map(({ title }) => title)).toEqual(['Forgiveness of sin', 'Confession of sin']);
  });
});

it('rejects an alias that two themes share', () => {
  const themes = [THEME, { ...THEME, title: 'Stress' }];

  expect(() => indexThemeAliases(themes, themes.map(createTheme))).toThrow('share the alias "worry"');
});

describe('resolveLink', () => {
  const names = resolveRedirects(indexTopicNames(NAVES_TOPICS));

  it.each([
    ['Sin', 'Sin'],
    ['Sin, forgiveness of', 'Forgiveness of sin'],
    ['Sin, wages of', 'Sin'],
    ['Faith in Christ', 'Faith: In Christ'],
    ['Ministers', 'Minister, Christian'],
    ['Trust', 'Faith'],
  ])('resolves "%s" to "%s"', (link, expectedTitle) => {
    expect(formatTargetTitle(resolveLink(link, names)!)).toBe(expectedTitle);
  });

  it.each([
    ['an unknown heading', 'Rhetoric'],
    ['a phrase that only starts with a heading', 'Book of Esther'],
    ['a redirect cycle', 'Alpha'],
  ])('returns null for %s', (_description, link) => {
    expect(resolveLink(link, names)).toBeNull();
  });
});

describe('selectClosestPassages', () => {
  const graph = {
    outgoingLinks: new Map([
      [1_001_001, new Set([43_001_001, 58_011_003, 1_001_003])],
      [1_001_002, new Set([58_011_003])],
    ]),
    incomingLinks: new Map(),
  };

  it.each([
    ['orders passages by their links to the key passages', 'John 1:1; Heb 11:3', 'Heb 11:3; John 1:1'],
    ['skips an unlinked passage', 'Rev 1:1; John 1:1', 'John 1:1'],
    ['skips a long passage', 'John 1:1-5', ''],
    ['skips a passage that overlaps a key passage', 'Gen 1:2-3', ''],
    ['skips a passage that overlaps a stronger passage', 'John 1:1-3; John 1:1', 'John 1:1'],
  ])('%s', (_description, candidates, expectedPassages) => {
    const ranges = selectClosestPassages(parsePassageList(candidates), parsePassageList('Gen 1:1-2'), graph);

    expect(formatPassageList(ranges)).toBe(expectedPassages);
  });
});
