import { buildCardContent, estimateCardFontSize } from '../../src/domain/study-card';

function createVerse(verseNumber, text, italicRanges = []) {
  return { id: 43_003_000 + verseNumber, verseNumber, text, italicRanges };
}

function buildContent(verses) {
  return buildCardContent({ translationId: 'kjv', reference: '', verses });
}

describe('buildCardContent', () => {
  it('joins consecutive verses with a space', () => {
    const { body } = buildContent([createVerse(16, 'Sixteen.'), createVerse(17, 'Seventeen.')]);

    expect(body.text).toBe('Sixteen. Seventeen.');
  });

  it('marks a gap between verses with an ellipsis', () => {
    const { body } = buildContent([createVerse(16, 'Sixteen.'), createVerse(18, 'Eighteen.')]);

    expect(body.text).toBe('Sixteen. … Eighteen.');
  });

  it('offsets an italic range that follows a gap', () => {
    const { body } = buildContent([createVerse(16, 'Sixteen.'), createVerse(18, 'Eighteen.', [{ start: 0, end: 8 }])]);

    expect(body.italicRanges).toEqual([{ start: 11, end: 19 }]);
  });

  it('puts a no-break space before a short last word', () => {
    expect(buildContent([createVerse(16, 'have eternal life.')]).body.text).toBe('have eternal\u00A0life.');
  });

  it('names the verses and the translation in the caption', () => {
    const { caption } = buildContent([createVerse(16, 'A'), createVerse(17, 'B'), createVerse(19, 'C')]);

    expect(caption).toBe('John 3:16–17, 19 · KJV');
  });

  it('builds an ASCII file name', () => {
    expect(buildContent([createVerse(16, 'A'), createVerse(17, 'B')]).fileName).toBe('john-3-16-17-kjv.png');
  });
});

describe('estimateCardFontSize', () => {
  it('limits the font size of a short text', () => {
    expect(estimateCardFontSize(11)).toBe(72);
  });

  it('reduces the font size of a long text', () => {
    expect(estimateCardFontSize(700)).toBe(33);
  });
});
