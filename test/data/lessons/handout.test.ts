import { openNodeDatabase } from '../../../scripts/node-database';
import { getLesson } from '../../../src/data/lessons/lesson-store';
import { getHandout } from '../../../src/data/lessons/lesson-text-store';
import { formatHandoutHtml } from '../../../src/domain/lessons/handout-html';
import { formatHandoutText } from '../../../src/domain/lessons/handout-text';
import { createTestLesson, PSALM_103_12 } from '../../support/lesson-fixtures';

async function createHandout(lessonOptions) {
  const database = await openNodeDatabase();
  const lesson = await getLesson(database, await createTestLesson(database, lessonOptions));
  return getHandout(database, lesson, { includesComments: true });
}

it('formats the title, passages, comments and credit as text', async () => {
  const handout = await createHandout({
    title: 'Always',
    ranges: [
      { startVerseId: 52_005_016, endVerseId: 52_005_017 },
      { startVerseId: 43_011_035, endVerseId: 43_011_035 },
    ],
    comment: 'Read aloud',
  });

  expect(formatHandoutText(handout).split('\n')).toEqual([
    'Always',
    '',
    '1 Thessalonians 5:16–17',
    '16 Rejoice always;',
    '17 pray without ceasing;',
    '',
    'Comment: Read aloud',
    '',
    'John 11:35',
    'Jesus wept.',
    '',
    'Scripture from the American Standard Version (1901), public domain.',
  ]);
});

it('labels the first verse of a new chapter with its chapter', async () => {
  const handout = await createHandout({ ranges: [{ startVerseId: 49_004_032, endVerseId: 49_005_001 }] });

  expect(formatHandoutText(handout)).toContain('\n5:1 Be ye therefore imitators');
});

it.each([formatHandoutText, formatHandoutHtml])('explains an omitted verse in %p', async (formatHandout) => {
  const handout = await createHandout({ ranges: [{ startVerseId: 44_008_037, endVerseId: 44_008_037 }] });

  expect(formatHandout(handout)).toContain('The ASV leaves this verse out');
});

it.each(['title', 'comment'])('escapes markup in the %s', async (field) => {
  const html = formatHandoutHtml(await createHandout({ [field]: '<img src="x"> & more' }));

  expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; more');
  expect(html).not.toContain('<img');
});

it('sets poetry in lines', async () => {
  const handout = await createHandout({ ranges: [PSALM_103_12] });

  expect(formatHandoutHtml(handout)).toContain('from the west,</span><span class="line">So far');
});

it('sets supplied words in italics', async () => {
  const handout = await createHandout({ ranges: [{ startVerseId: 23_026_003, endVerseId: 23_026_003 }] });

  expect(formatHandoutHtml(handout)).toContain('keep <i>him</i> in');
});
