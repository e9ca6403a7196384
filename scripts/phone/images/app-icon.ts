// The app's logo is a sunrise over an open book, whose pages repeat the hills of the card art.
// All coordinates are in a 1024 × 1024 view box.
import { ART_BACKGROUNDS, COLORS } from '../../../src/ui/tokens';

interface LogoColors {
  sun: string;
  /** Top page first. */
  pages: readonly [string, string, string];
}

const [DAWN, PASTURE] = ART_BACKGROUNDS;

export const LOGO_COLORS = {
  onGreen: { sun: DAWN.discColor, pages: [COLORS.light.background, PASTURE.gradientColors[2], PASTURE.hillColors[0]] },
  onDark: { sun: COLORS.dark.verseNumber, pages: [COLORS.dark.text, COLORS.dark.accent, PASTURE.hillColors[0]] },
  onLight: {
    sun: COLORS.dark.verseNumber,
    pages: [COLORS.light.accent, PASTURE.hillColors[0], PASTURE.gradientColors[2]],
  },
  monochrome: { sun: '#FFFFFF', pages: ['#FFFFFF', '#FFFFFF', '#FFFFFF'] },
} satisfies Record<string, LogoColors>;

/** The left half of each page, top page first. */
const PAGE_PATHS = [
  'M512 590C430 508 310 484 196 506L170 640C290 618 420 640 512 722Z',
  'M512 746C420 666 290 642 166 664L160 696C290 674 420 694 512 768Z',
  'M512 792C420 720 290 698 156 720L150 752C290 730 420 748 512 814Z',
];

/** The area above the book, less a gap that separates the sun from the pages in the monochrome logo. */
const SUN_CLIP_PATH = 'M0 0H1024V482H828C714 460 594 482 512 558C430 482 310 460 196 482H0Z';
const RAY_ANGLES = [-72, -48, -24, 0, 24, 48, 72];

export const ICON_BACKGROUND = `
  <radialGradient id="background" cx="0.5" cy="0.42" r="0.75">
    <stop offset="0" stop-color="${PASTURE.hillColors[0]}"/>
    <stop offset="0.45" stop-color="${PASTURE.gradientColors[1]}"/>
    <stop offset="1" stop-color="${PASTURE.hillColors[2]}"/>
  </radialGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

/** Returns the logo's SVG elements, scaled by `scale` around the center of the view box. */
export function buildLogo(colors: LogoColors, scale: number): string {
  const rays = RAY_ANGLES.map(
    (angle, index) => `<path d="M512 290V${index % 2 === 0 ? 250 : 208}" transform="rotate(${angle} 512 490)"/>`,
  );
  const pages = PAGE_PATHS.map((pagePath, index) => `<path d="${pagePath}" fill="${colors.pages[index]}"/>`);
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <clipPath id="sun-clip"><path d="${SUN_CLIP_PATH}"/></clipPath>
      <circle cx="512" cy="490" r="152" fill="${colors.sun}" clip-path="url(#sun-clip)"/>
      <g stroke="${colors.sun}" stroke-width="24" stroke-linecap="round">${rays.join('')}</g>
      <g id="left-pages" transform="translate(-6 0)">${pages.join('')}</g>
      <use href="#left-pages" transform="translate(1024 0) scale(-1 1)"/>
    </g>`;
}

export function buildIconSvg(elements: string): string {
  return `<svg viewBox="0 0 1024 1024" style="display: block">${elements}</svg>`;
}
