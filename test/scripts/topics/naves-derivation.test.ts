import { formatPassageList, parsePassageList } from '../../../scripts/database/topics/passage-notation';
import { buildProperNounIndex, convertToSentenceCase } from '../../../scripts/naves/letter-case';
import { parseNavesModule } from '../../../scripts/naves/naves-module';
import { splitReferences } from '../../../scripts/naves/naves-references';
import { convertToBundledRange } from '../../../scripts/naves/range-validation';

function parseTopic(markup: string) {
  return parseNavesModule(`$$$CARE\n<entryFree n="CARE"> <def> ${markup}</def> </entryFree>\n`);
}

describe('splitReferences', () => {
  it.each([
    ['Ex 6:16-20; Jos 21:4,10', 'Exod 6:16-20; Josh 21:4; Josh 21:10'],
    ['1Ch 6:2,3; 23:13', '1Chr 6:2-3; 1Chr 23:13'],
    ['1Ch 6:3; 24', '1Chr 6:3; 1Chr 24'],
    ['Ex 28-29', 'Exod 28; Exod 29'],
    ['Jude 1:14,15; Jud 2:1', 'Jude 1:14-15; Judg 2:1'],
    ['Ge 35:2; with 31:35-39', 'Gen 35:2; Gen 31:35-39'],
  ])('parses %s', (text, expectedPassages) => {
    expect(formatPassageList(splitReferences(text).ranges)).toBe(expectedPassages);
  });

  it('keeps a book name that precedes a numbered book in the label', () => {
    expect(splitReferences('Friend of Job 1Ch 8:35').label).toBe('Friend of Job');
  });
});

describe('parseNavesModule', () => {
  it.each([
    ['a list item', '<lb/>→ INSTANCES OF <list> <item>Martha Lu 10:40</item> </list>'],
    ['a run-on line', '<lb/>→ INSTANCES OF .Martha Lu 10:40'],
  ])('nests %s under its parent', (_description, markup) => {
    expect(parseTopic(markup)).toMatchObject([
      { heading: 'CARE', isNested: false, label: 'INSTANCES OF' },
      { heading: 'CARE', isNested: true, label: 'Martha' },
    ]);
  });

  it.each([
    ['See <ref target="Nave:SIN">SIN</ref>, FRUITS OF', 'SIN, FRUITS OF'],
    ['See GOD, POWER OF, below', 'GOD, POWER OF'],
    ['Also called <ref target="Nave:LUBIM">LUBIM</ref>, which see', 'LUBIM'],
  ])('reads the link in %s', (line, expectedLink) => {
    expect(parseTopic(`<lb/>→ ${line}`)[0].links).toEqual([expectedLink]);
  });

  it('renames the second REVERENCE entry', () => {
    const entries = parseNavesModule('$$$REVERENCE\n<entryFree> <def> <lb/>REVERENCEGe 35:5</def> </entryFree>\n');

    expect(entries).toMatchObject([{ heading: 'FEAR OF GOD' }]);
  });
});

describe('convertToSentenceCase', () => {
  const properNouns = buildProperNounIndex(['the love of God for a man', 'he saw the red heifer']);

  it.each([
    ['LOVE OF MAN FOR GOD', 'Love of man for God'],
    ['LOVE FOR GOD’S HOUSE', 'Love for God’s house'],
    ['ANGEL (A SPIRIT)', 'Angel (a spirit)'],
    ['Also called SENIR', 'Also called Senir'],
    ['RED SEA', 'Red Sea'],
    ['Jeroboam II', 'Jeroboam II'],
  ])('converts %s', (text, expectedText) => {
    expect(convertToSentenceCase(text, properNouns)).toBe(expectedText);
  });
});

describe('convertToBundledRange', () => {
  const bundledVerseIds = new Set([41_011_025, 50_001_016, 50_001_017]);

  it.each([
    ['trims an omitted verse', 'Mark 11:25-26', { startVerseId: 41_011_025, endVerseId: 41_011_025 }],
    ['renumbers a swapped verse', 'Phil 1:16', { startVerseId: 50_001_017, endVerseId: 50_001_017 }],
    ['drops a missing verse', 'Mark 11:99', null],
    ['drops a missing chapter', 'Mark 17', null],
  ])('%s', (_description, passage, expectedRange) => {
    expect(convertToBundledRange(parsePassageList(passage)[0], bundledVerseIds)).toEqual(expectedRange);
  });
});
