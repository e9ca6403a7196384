const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}\s*$/gm;
/** The section headings of the Open Font License, which no blank line separates from their text. */
const HEADING_PATTERN = /^(PREAMBLE|DEFINITIONS|PERMISSION & CONDITIONS|TERMINATION|DISCLAIMER)\s*$/gm;

/** Removes the fixed-width line breaks of `text`, so that each paragraph wraps at any screen width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .replace(HEADING_PATTERN, '$1\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}
