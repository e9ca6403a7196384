import { hex as getContrastRatio } from 'wcag-contrast';

import { ART_BACKGROUNDS, COLORS } from '../../src/ui/tokens';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const HIGHLIGHTS = ['searchMatch', 'yellow', 'green', 'blue', 'pink', 'purple'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, ...HIGHLIGHTS, 'surfaceRaised', 'dangerMuted'],
  textMuted: SURFACES,
  accent: [...SURFACES, 'dangerMuted'],
  verseNumber: SURFACES,
  danger: [...SURFACES, 'dangerMuted'],
  onAccent: ['accent'],
  onDanger: ['danger'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(COLOR_PAIRS)('has 4.5:1 contrast for %s on %s', (textColor, background) => {
    expect(getContrastRatio(COLORS[scheme][textColor], COLORS[scheme][background])).toBeGreaterThanOrEqual(4.5);
  });
});

describe.each(ART_BACKGROUNDS)('$name art', ({ textColor, gradientColors }) => {
  it.each([0, 1])('has 4.5:1 contrast for text at gradient stop %i', (stopIndex) => {
    expect(getContrastRatio(textColor, gradientColors[stopIndex])).toBeGreaterThanOrEqual(4.5);
  });
});
