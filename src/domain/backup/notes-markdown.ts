import { escapeMarkdown } from './markdown-escape';
import type { UserRecords } from './user-records';
import { formatFullDate, parseLocalDate } from '../local-date';
import { formatVerseReference } from '../reference-format';
import type { Verse } from '../verse';

export interface NotesDocument extends Pick<UserRecords, 'notes' | 'journalEntries' | 'highlights'> {
  /** The verses that the records refer to. A verse that the ASV omits is absent. */
  verses: readonly Pick<Verse, 'id' | 'text'>[];
  exportedAt: number;
}

export function formatNotesMarkdown({ notes, journalEntries, highlights, verses, exportedAt }: NotesDocument): string {
  const quotationsByVerseId = new Map(verses.map(({ id, text }) => [id, `> ${escapeMarkdown(text)}`]));

  const noteBlocks = notes.flatMap(({ verseId, text }) => [
    `### ${formatVerseReference(verseId)}`,
    quotationsByVerseId.get(verseId),
    escapeMarkdown(text),
  ]);
  const journalEntryBlocks = journalEntries.flatMap(({ date, verseId, text }) => [
    `### ${formatFullDate(parseLocalDate(date))} (${formatVerseReference(verseId)})`,
    quotationsByVerseId.get(verseId),
    escapeMarkdown(text),
  ]);
  const highlightBlocks = highlights.flatMap(({ verseId, color }) => [
    `### ${formatVerseReference(verseId)} (${color})`,
    quotationsByVerseId.get(verseId),
  ]);

  const sections = [
    { heading: '## Notes', blocks: noteBlocks },
    { heading: '## Reflections', blocks: journalEntryBlocks },
    { heading: '## Highlights', blocks: highlightBlocks },
  ].filter(({ blocks }) => blocks.length > 0);
  const documentBlocks = [
    '# My notes',
    `Exported ${formatFullDate(exportedAt)}. Verses are from the American Standard Version.`,
    ...sections.flatMap(({ heading, blocks }) => [heading, ...blocks]),
  ];
  return `${documentBlocks.filter((block) => block !== undefined).join('\n\n')}\n`;
}
