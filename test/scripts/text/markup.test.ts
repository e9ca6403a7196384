import { normalizeDashes, parseMarkup } from '../../../scripts/database/text/markup';

describe('normalizeDashes', () => {
  it.each([
    ['From men--they feared', 'From men—they feared'],
    ['is good; --that through', 'is good;—that through'],
    ['live for ever-', 'live for ever—'],
    ['assemblies,- I cannot', 'assemblies,—I cannot'],
    ['-ye that put', '—ye that put'],
  ])('writes an em dash in "%s"', (markup, expected) => {
    expect(normalizeDashes(markup)).toBe(expected);
  });

  it.each([
    ["corner -`stone'", "corner-`stone'"],
    ["`resting' -place", "`resting'-place"],
  ])('closes up the compound "%s"', (markup, expected) => {
    expect(normalizeDashes(markup)).toBe(expected);
  });

  it('keeps a hyphen between two words', () => {
    expect(normalizeDashes('a burnt-offering at Beth-el')).toBe('a burnt-offering at Beth-el');
  });
});

describe('parseMarkup', () => {
  it('converts each supplied-word span to a range of the plain text', () => {
    expect(parseMarkup("`But' thou `art my' God")).toEqual({
      text: 'But thou art my God',
      italicRanges: [
        { start: 0, end: 3 },
        { start: 9, end: 15 },
      ],
    });
  });

  it('keeps a possessive inside its span', () => {
    expect(parseMarkup("`God's' mouth")).toEqual({ text: 'God’s mouth', italicRanges: [{ start: 0, end: 5 }] });
  });

  it('curls an apostrophe that is outside a span', () => {
    expect(parseMarkup("fathers' `houses'").text).toBe('fathers’ houses');
  });

  it('throws when a span is not closed', () => {
    expect(() => parseMarkup('And `there were')).toThrow('unclosed supplied-word span');
  });
});
