import { BELIEFS_THEMES } from './beliefs';
import { CHARACTER_THEMES } from './character';
import { DAILY_LIFE_THEMES } from './daily-life';
import { EMOTIONS_THEMES } from './emotions';
import { HARDSHIP_THEMES } from './hardship';
import { RELATIONSHIPS_THEMES } from './relationships';
import { SPIRITUAL_LIFE_THEMES } from './spiritual-life';
import type { ThemeDefinition } from './theme-definition';

export const THEMES: readonly ThemeDefinition[] = [
  ...BELIEFS_THEMES,
  ...CHARACTER_THEMES,
  ...DAILY_LIFE_THEMES,
  ...EMOTIONS_THEMES,
  ...HARDSHIP_THEMES,
  ...RELATIONSHIPS_THEMES,
  ...SPIRITUAL_LIFE_THEMES,
];

/** The themes under "Explore a theme", in display order. */
export const FEATURED_THEME_TITLES: readonly string[] = [
  'Hope',
  'Prayer',
  'Forgiveness',
  'Anxiety',
  'Wisdom',
  'Grief',
  'Gratitude',
  'Patience',
  'Marriage',
  'Courage',
  'Peace',
];
