import { escape as escapeHtml } from 'es-toolkit/string/escape';

import { formatVerseLabel, HANDOUT_CREDIT, type Handout } from './handout-text';
import type { PassageWithVerses } from './lesson';
import { formatCount } from '../count-format';
import { OMITTED_VERSE_EXPLANATION } from '../omitted-verses';
import { listPoetryLineRanges } from '../poetry-lines';
import { formatRangeReference } from '../reference-format';
import { splitTextSegments } from '../text-segments';
import type { ChapterVerse, TextRange } from '../verse';
import type { VerseRange } from '../verse-id';

// Android takes the page margin from this style sheet. iOS takes the same margin from the share adapter.
const STYLE_SHEET = `
@page { margin: 54pt; }
body { margin: 0; color: #201D18; font: 11.5pt/1.55 'Iowan Old Style', Georgia, 'Noto Serif', serif; overflow-wrap: break-word; }
.overline, h2, sup, .comment, footer { font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
header { margin-bottom: 20pt; padding-bottom: 12pt; border-bottom: 1.5pt solid #1F5C4D; }
.overline { color: #875E12; font-size: 8.5pt; font-weight: 600; letter-spacing: 1pt; text-transform: uppercase; }
h1 { margin: 2pt 0 0; font-size: 26pt; line-height: 1.2; }
h2 { margin: 0 0 4pt; color: #1F5C4D; font-size: 11pt; break-after: avoid; }
section { margin-bottom: 18pt; }
section.short, .poetry { break-inside: avoid; }
p { margin: 0 0 6pt; orphans: 2; widows: 2; }
sup { margin-right: 2.5pt; color: #875E12; font-size: 7pt; font-weight: 600; line-height: 0; }
.poetry { margin: 0 0 2pt 12pt; }
.poetry + p:not(.poetry) { margin-top: 8pt; }
.line { display: block; padding-left: 32pt; text-indent: -32pt; }
.line + .line { text-indent: -14pt; }
.comment { margin-top: 8pt; padding: 2pt 0 2pt 10pt; border-left: 2pt solid #D9B263; font-size: 10pt; white-space: pre-wrap; }
footer { padding-top: 8pt; border-top: 0.5pt solid #CFC8B8; color: #6A6357; font-size: 8pt; break-before: avoid; }
`;

/** A passage with at most this many verses is not split across pages. */
const MAX_UNBROKEN_VERSE_COUNT = 6;

export function formatHandoutHtml({ title, passages }: Handout): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>
<body>
<header><div class="overline">Lesson · ${formatCount(passages.length, 'passage')}</div><h1>${escapeHtml(title)}</h1></header>
${passages.map(formatPassage).join('\n')}
<footer>${HANDOUT_CREDIT}</footer>
</body>
</html>`;
}

function formatPassage(passage: PassageWithVerses): string {
  const blocks = groupParagraphs(passage.verses).map((paragraph) => formatParagraph(paragraph, passage));
  if (blocks.length === 0) blocks.push(`<p><i>${OMITTED_VERSE_EXPLANATION}</i></p>`);
  if (passage.comment !== '') blocks.push(`<p class="comment">${escapeHtml(passage.comment)}</p>`);
  const className = passage.verses.length <= MAX_UNBROKEN_VERSE_COUNT ? 'short' : 'long';
  return `<section class="${className}"><h2>${formatRangeReference(passage)}</h2>${blocks.join('')}</section>`;
}

function isPoetry(verse: ChapterVerse): boolean {
  return verse.poetryLineOffsets.length > 0;
}

/** Prose verses run on until a paragraph starts. Each poetry verse is its own paragraph. */
function groupParagraphs(verses: readonly ChapterVerse[]): ChapterVerse[][] {
  const paragraphs: ChapterVerse[][] = [];
  for (const verse of verses) {
    const paragraph = paragraphs.at(-1);
    if (!paragraph || verse.startsParagraph || isPoetry(verse) || paragraph.some(isPoetry)) paragraphs.push([verse]);
    else paragraph.push(verse);
  }
  return paragraphs;
}

function formatParagraph(verses: readonly ChapterVerse[], range: VerseRange): string {
  const content = verses.map((verse) => formatVerse(verse, range)).join(' ');
  return verses.some(isPoetry) ? `<p class="poetry">${content}</p>` : `<p>${content}</p>`;
}

function formatVerse(verse: ChapterVerse, range: VerseRange): string {
  const label = formatVerseLabel(verse.id, range);
  const labelHtml = label === null ? '' : `<sup>${label}</sup>`;
  if (!isPoetry(verse)) return labelHtml + formatSegments(verse);
  return listPoetryLineRanges(verse)
    .map(
      (lineRange, index) =>
        `<span class="line">${index === 0 ? labelHtml : ''}${formatSegments(verse, lineRange)}</span>`,
    )
    .join('');
}

function formatSegments(verse: ChapterVerse, visibleRange?: TextRange): string {
  return splitTextSegments(verse, [], visibleRange)
    .map(({ text, isItalic }) => (isItalic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text)))
    .join('');
}
