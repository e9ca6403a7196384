const LINE_BREAK_PATTERN = /\r\n|\r|\n/;
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&~|#$]/g;
const BLOCK_MARKER_PATTERN = /^(?::?-|[+=])/;
const LIST_NUMBER_PATTERN = /^(\d+)([.)])/;
const INDENTATION_PATTERN = /^[ \t]+/;
const NO_BREAK_SPACE = '\u00A0';
/** Without two trailing spaces, Markdown joins consecutive lines. */
const HARD_LINE_BREAK = '  \n';

/** Returns Markdown that renders as `text`, with its line breaks and indentation, and with no markup or HTML. */
export function escapeMarkdown(text: string): string {
  return text.split(LINE_BREAK_PATTERN).map(escapeLine).join(HARD_LINE_BREAK);
}

function escapeLine(line: string): string {
  return line
    .trimEnd()
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(BLOCK_MARKER_PATTERN, '\\$&')
    .replace(LIST_NUMBER_PATTERN, '$1\\$2')
    .replace(INDENTATION_PATTERN, (indentation) => NO_BREAK_SPACE.repeat(indentation.length));
}
