import { ART_BACKGROUNDS, COLORS, type ArtBackground, type ColorScheme, type ThemeColors } from '../../ui/tokens';

export interface WidgetTheme {
  small: { background: string; text: string; accent: string };
  medium: { gradientStart: string; gradientEnd: string; text: string };
}

function buildWidgetTheme({ background, text, accent }: ThemeColors, art: ArtBackground): WidgetTheme {
  return {
    small: { background, text, accent },
    medium: { gradientStart: art.gradientColors[0], gradientEnd: art.hillColors[0], text: art.textColor },
  };
}

const [DAWN, , NIGHT] = ART_BACKGROUNDS;

export const WIDGET_THEMES: Record<ColorScheme, WidgetTheme> = {
  light: buildWidgetTheme(COLORS.light, DAWN),
  dark: buildWidgetTheme(COLORS.dark, NIGHT),
};
