import type { TextRange } from '../../../src/domain/verse';

export interface StyledText {
  text: string;
  italicRanges: TextRange[];
}

/** The closing quote is the first one that no lowercase letter follows, so `` `God's' `` is one span. */
const SUPPLIED_WORDS_PATTERN = /`(.*?)'(?![a-z])/;

/** A compound with one supplied half has a space before its hyphen: "corner -`stone'". */
const SPACED_HYPHEN_PATTERN = /(?<=[a-z]'?) -(?=`?[a-z])/g;

/** A hyphen that does not join two words stands for an em dash. */
const UNJOINED_HYPHEN_PATTERN = /(?<![a-z'])-|-(?![a-z`])/gi;

/** Rewrites the package's dashes as em dashes with no surrounding spaces, and closes up spaced hyphens. */
export function normalizeDashes(markup: string): string {
  return markup
    .replaceAll('--', '—')
    .replace(SPACED_HYPHEN_PATTERN, '-')
    .replace(UNJOINED_HYPHEN_PATTERN, '—')
    .replace(/ ?— ?/g, '—');
}

/** Converts the supplied-word notation to italic ranges, and the remaining apostrophes to curly ones. */
export function parseMarkup(markup: string): StyledText {
  let text = '';
  const italicRanges: TextRange[] = [];
  // Splitting on a pattern with one capture group puts the captured spans at the odd indexes.
  for (const [index, segment] of markup.split(SUPPLIED_WORDS_PATTERN).entries()) {
    if (index % 2 === 1) italicRanges.push({ start: text.length, end: text.length + segment.length });
    text += segment;
  }
  if (text.includes('`')) throw new Error(`markup has an unclosed supplied-word span: ${markup}`);
  return { text: text.replaceAll("'", '’'), italicRanges };
}
