import { parseOffsets, parseTextRanges, serializeOffsets, serializeTextRanges } from '../../src/domain/verse-layout';

describe('the layout storage format', () => {
  it.each([{ offsets: [] }, { offsets: [0] }, { offsets: [0, 35] }])('round-trips offsets $offsets', ({ offsets }) => {
    expect(parseOffsets(serializeOffsets(offsets))).toEqual(offsets);
  });

  it('round-trips text ranges', () => {
    const ranges = [
      { start: 4, end: 7 },
      { start: 20, end: 25 },
    ];

    expect(parseTextRanges(serializeTextRanges(ranges))).toEqual(ranges);
  });

  it('stores an empty list of ranges as null', () => {
    expect(serializeTextRanges([])).toBeNull();
  });
});
