import { escapeMarkdown } from '../../../src/domain/backup/markdown-escape';
import { formatNotesMarkdown } from '../../../src/domain/backup/notes-markdown';

const EXPORTED_AT = Date.parse('2027-01-09T09:41');
const NOTE = { verseId: 43_011_035, text: 'He *cares*', createdAt: 1, updatedAt: 1 };
const DOCUMENT = { notes: [], journalEntries: [], highlights: [], verses: [], exportedAt: EXPORTED_AT };
const HEADER = '# My notes\n\nExported January 9, 2027. Verses are from the American Standard Version.';

describe('formatNotesMarkdown', () => {
  it('lists notes, journal entries and highlights with their verses', () => {
    const markdown = formatNotesMarkdown({
      ...DOCUMENT,
      notes: [NOTE],
      journalEntries: [{ ...NOTE, date: '2027-01-01', text: '# 1 comfort' }],
      highlights: [{ verseId: 43_011_035, color: 'blue', updatedAt: 1 }],
      verses: [{ id: 43_011_035, text: 'Jesus wept.' }],
    });

    expect(markdown).toBe(String.raw`${HEADER}

## Notes

### John 11:35

> Jesus wept.

He \*cares\*

## Reflections

### January 1, 2027 (John 11:35)

> Jesus wept.

\# 1 comfort

## Highlights

### John 11:35 (blue)

> Jesus wept.
`);
  });

  it('has no quotation for a verse that the ASV omits', () => {
    const markdown = formatNotesMarkdown({ ...DOCUMENT, notes: [{ ...NOTE, verseId: 44_008_037, text: 'KJV only' }] });

    expect(markdown).toBe(`${HEADER}\n\n## Notes\n\n### Acts 8:37\n\nKJV only\n`);
  });
});

describe('escapeMarkdown', () => {
  it('leaves ordinary prose unchanged', () => {
    const text = 'Self-control (Gal. 5:23), “always”: José’s 100% sure! 🕊️';

    expect(escapeMarkdown(text)).toBe(text);
  });

  it.each([
    ['<script>alert(1)</script>', '\\<script\\>alert(1)\\</script\\>'],
    ['![image](https://example.com)', '!\\[image\\](https://example.com)'],
    ['```', '\\`\\`\\`'],
    ['_a_ ~~b~~ $c$ a|b', '\\_a\\_ \\~\\~b\\~\\~ \\$c\\$ a\\|b'],
    ['&amp; C:\\', '\\&amp; C:\\\\'],
    ['- item', '\\- item'],
    ['+ item', '\\+ item'],
    ['12. item', '12\\. item'],
    ['> quotation', '\\> quotation'],
    ['===', '\\==='],
    ['    indented', '\u00A0\u00A0\u00A0\u00A0indented'],
  ])('escapes %j', (text, expectedMarkdown) => {
    expect(escapeMarkdown(text)).toBe(expectedMarkdown);
  });

  it.each(['\n', '\r\n', '\r'])('keeps the line break %j, and escapes the next line', (lineBreak) => {
    expect(escapeMarkdown(`Title${lineBreak}---`)).toBe('Title  \n\\---');
  });
});
