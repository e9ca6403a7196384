import { buildTeaser } from '../../../src/domain/daily-verse/teaser';

describe('buildTeaser', () => {
  it('returns a text of 80 characters unchanged', () => {
    const text = `${'a'.repeat(75)} end.`;

    expect(buildTeaser(text)).toBe(text);
  });

  it('truncates a longer text at a word boundary', () => {
    const text = 'Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he trusteth in thee.';

    expect(buildTeaser(text)).toBe('Thou wilt keep him in perfect peace, whose mind is stayed on thee; because he…');
  });

  it('keeps a word that ends at character 79', () => {
    expect(buildTeaser(`${'a'.repeat(74)} last word`)).toBe(`${'a'.repeat(74)} last…`);
  });

  it('removes a word that leaves no room for the ellipsis', () => {
    expect(buildTeaser(`${'a'.repeat(75)} last word`)).toBe(`${'a'.repeat(75)}…`);
  });

  it('removes the punctuation before the ellipsis', () => {
    expect(buildTeaser(`${'a'.repeat(70)} peace; because`)).toBe(`${'a'.repeat(70)} peace…`);
  });

  it('truncates a text that has no word boundary', () => {
    expect(buildTeaser('a'.repeat(100))).toBe(`${'a'.repeat(79)}…`);
  });
});
