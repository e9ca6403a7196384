// Plain values with no React Native import, so that the widgets, the handout and the build scripts can use them.

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EBE1',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  border: '#E6E0D4',
  controlTrack: '#DDD6C7',
  controlThumb: '#FFFFFF',
  text: '#201D18',
  textMuted: '#6A6357',
  accent: '#1F5C4D',
  onAccent: '#FFFFFF',
  accentMuted: '#E2EEE8',
  verseNumber: '#875E12',
  danger: '#B3382C',
  onDanger: '#FFFFFF',
  dangerMuted: '#F8E6E2',
  searchMatch: '#FBE8AE',
  yellow: '#FBE8A6',
  green: '#CFEBC8',
  blue: '#CDE4F7',
  pink: '#F9D5DF',
  purple: '#E2D8F5',
  backdrop: 'rgba(32, 29, 24, 0.36)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#131614',
  surface: '#1D211E',
  surfaceMuted: '#282D29',
  surfaceRaised: '#434A44',
  border: '#2E342F',
  controlTrack: '#3A413B',
  controlThumb: '#C9C5B9',
  text: '#ECE7DC',
  textMuted: '#A3A093',
  accent: '#86CDB4',
  onAccent: '#0E241D',
  accentMuted: '#1F352D',
  verseNumber: '#D9B263',
  danger: '#F08C80',
  onDanger: '#2B0D09',
  dangerMuted: '#3D2421',
  searchMatch: '#574817',
  yellow: '#544616',
  green: '#25482B',
  blue: '#1F4060',
  pink: '#5A2B3C',
  purple: '#40356A',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each weight is its own family. Never set `fontWeight` or `fontStyle`: Android then uses the system font. */
export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifMedium: 'Literata_500Medium',
  serifSemiBold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONTS.serifSemiBold, fontSize: 20, lineHeight: 26 },
  serifRow: { fontFamily: FONTS.serifMedium, fontSize: 18, lineHeight: 24 },
  verse: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 },
  navigationTitle: { fontFamily: FONTS.sansSemiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 20 },
  reference: { fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  iconLabel: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = { tile: 12, field: 14, card: 18, art: 24, sheet: 26, pill: 999 } as const;

export const SHADOWS = {
  control: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.14)',
  sheet: '0 -6px 28px rgba(0, 0, 0, 0.16)',
} as const;

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
/** The limit on the font scale of labels in buttons, chips and bars, which do not scroll away. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
/** The readable column on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
export const TRANSITION_DURATION_MS = 180;

export interface ArtBackground {
  name: string;
  /** Colors at 0%, 55% and 86% of the height. */
  gradientColors: readonly [string, string, string];
  discColor: string;
  /** Back to front. */
  hillColors: readonly [string, string, string];
  textColor: string;
}

/** The `cardBackground` setting is an index into this list. */
export const ART_BACKGROUNDS = [
  {
    name: 'Dawn',
    gradientColors: ['#2C3563', '#6B4A78', '#E89A6B'],
    discColor: '#FFDDA6',
    hillColors: ['#7A4A68', '#4E3558', '#2A2342'],
    textColor: '#FFFFFF',
  },
  {
    name: 'Pasture',
    gradientColors: ['#0F3A38', '#1F6356', '#A9CFA8'],
    discColor: '#F6F0C8',
    hillColors: ['#3F8471', '#1F5A50', '#0E3532'],
    textColor: '#FFFFFF',
  },
  {
    name: 'Night',
    gradientColors: ['#090F24', '#14224A', '#35528A'],
    discColor: '#E9EEF9',
    hillColors: ['#22376A', '#152449', '#0A132B'],
    textColor: '#FFFFFF',
  },
  {
    name: 'Desert',
    gradientColors: ['#FAF2DF', '#F5E7C8', '#EFD3A0'],
    discColor: '#FFFAEA',
    hillColors: ['#E2C08A', '#D2A96E', '#BC8E55'],
    textColor: '#33271A',
  },
] as const satisfies readonly ArtBackground[];
