import { isOmittedVerse } from '../../src/domain/omitted-verses';

describe('isOmittedVerse', () => {
  it('is true for Acts 8:37', () => {
    expect(isOmittedVerse(44_008_037)).toBe(true);
  });

  it('is false for Acts 8:36', () => {
    expect(isOmittedVerse(44_008_036)).toBe(false);
  });
});
