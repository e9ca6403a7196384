const MAX_TEASER_LENGTH = 80;

const ELLIPSIS = '…';
const TRAILING_PUNCTUATION = /[\s,;:.—]+$/;

/** Truncates `text` at a word boundary to at most `MAX_TEASER_LENGTH` characters, including the ellipsis. */
export function buildTeaser(text: string): string {
  if (text.length <= MAX_TEASER_LENGTH) return text;
  const maxPrefixLength = MAX_TEASER_LENGTH - ELLIPSIS.length;
  const lastSpaceIndex = text.lastIndexOf(' ', maxPrefixLength);
  const prefix = text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : maxPrefixLength);
  return prefix.replace(TRAILING_PUNCTUATION, '') + ELLIPSIS;
}
