import { splitReferences } from './naves-references';
import type { NavesEntry } from '../database/topics/naves-index';

/** Repeated headings and misprints in the module, each with its correction. */
const CORRECTIONS: readonly [RegExp, string][] = [
  [/(?<=\$\$\$)REVERENCE(\n.*?<lb\/>)REVERENCE(?=Ge )/, 'FEAR OF GOD$1→ General scriptures concerning '],
  [/(?<=\$\$\$)SIN(?=\n.*Desert of)/, 'SIN (DESERT AND CITY)'],
  [/\b0F\b/g, 'OF'],
  [/\bFlGURATIVE/g, 'FIGURATIVE'],
  [/\bSee(?=<ref)/g, 'See '],
  [/\bONNI/g, 'OMNI'],
  [/\b1Joh\b/g, '1Jo'],
  [/' ([sS])\b/g, "'$1"],
  [/&amp;gt;|(?<=<\/ref>)=/g, ''],
  [/\bS h\) aron\b/, 'Sharon'],
  [/(?<=Jeremiah) 2<\/ref> <ref[^>]*>2 Ch\b/, ' 2Ch'],
  [/\bDIADEM\./g, 'DIADEM'],
  [/\bSCRIBE \(S\)/g, 'SCRIBE'],
];

const TOPIC_PATTERN = /^\$\$\$(.+)\n(.+)$/gm;
const LINE_START_PATTERN = /(?=<lb\/>|<item>)/;
const TOP_LEVEL_LINE_PATTERN = /^<lb\/>\s*(→|\d+\.)/;
const LINK_TAG_PATTERN = /<ref target="Nave:([^"]+)"/g;

/** Matches "See SIN, FORGIVENESS OF" and captures the target. */
const SEE_ALSO_PATTERN = /\b(?:[Aa]lso )?[Ss]ee(?: also| under)?,? ([A-Z]{2}.*)$/;

/** Matches directions to a position on the printed page, such as ", see below" and "(which see)". */
const PAGE_DIRECTION_PATTERN = /\(?\b(which see\b\)?|[Ss]ee,?( the)? (above|below)\b.*|([Aa]lso )?[Ss]ee( also)?$)/g;

/** Matches a whole line that points to other printed lines, such as "See Sub-topics, below". */
const DIRECTION_LINE_PATTERN = /\bsee\b.*(topics?|\b(above|below|under|following))\b/i;

/** Parses the output of `mod2imp Nave`. Headings, labels and links keep the module's letter case. */
export function parseNavesModule(moduleText: string): NavesEntry[] {
  const correctedText = CORRECTIONS.reduce(
    (text, [pattern, correction]) => text.replace(pattern, correction),
    moduleText,
  );
  return [...correctedText.matchAll(TOPIC_PATTERN)].flatMap(([, heading = '', markup = '']) => {
    // " .Abraham" is a nested line that the module left on the line of its parent.
    const [, ...lines] = markup.replace(/ \.(?=[A-Z])/g, '<item>').split(LINE_START_PATTERN);
    return lines
      .map((line, index) => ({
        heading: convertToPlainText(heading),
        isNested: index > 0 && !TOP_LEVEL_LINE_PATTERN.test(line),
        ...parseLine(line),
      }))
      .filter(hasContent);
  });
}

function parseLine(markup: string): Pick<NavesEntry, 'label' | 'ranges' | 'links'> {
  const { label: fullLabel, ranges } = splitReferences(convertToPlainText(markup).replace(/^(→|\d*\.) ?/, ''));
  const seeAlsoTarget = SEE_ALSO_PATTERN.exec(fullLabel)?.[1];
  const label = trimPunctuation(fullLabel.replace(SEE_ALSO_PATTERN, '').replace(PAGE_DIRECTION_PATTERN, ''));
  const links = [...markup.matchAll(LINK_TAG_PATTERN)]
    .map(([, target = '']) => convertToPlainText(target))
    .filter((target) => label.includes(target));
  if (seeAlsoTarget) links.push(trimPunctuation(seeAlsoTarget.replace(/\b(above|below)\b.*/, '')));
  return { label, ranges, links };
}

function hasContent({ isNested, label, ranges, links }: NavesEntry): boolean {
  if (ranges.length > 0 || links.length > 0) return true;
  return label !== '' && !(isNested && DIRECTION_LINE_PATTERN.test(label));
}

function convertToPlainText(markup: string): string {
  return markup
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, codePoint: string) => String.fromCodePoint(Number(codePoint)))
    .replaceAll("'", '’')
    .replace(/\s+/g, ' ')
    .trim();
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:.-]+|[\s,;:(-]+$/g, '');
}
