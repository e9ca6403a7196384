import { z } from 'zod';

import { translationIdSchema } from './translation-contract';
import { BUNDLED_TRANSLATION_ID } from './verse';

export interface NumericRange {
  min: number;
  max: number;
  step: number;
}

export const FONT_SIZE_RANGE: NumericRange = { min: 14, max: 28, step: 1 };
export const LINE_SPACING_RANGE: NumericRange = { min: 1.2, max: 2, step: 0.1 };
export const SPEECH_RATE_RANGE: NumericRange = { min: 0.5, max: 2, step: 0.1 };

/** Each field falls back to its default on its own, so one invalid value does not reset the others. */
export const settingsSchema = z.object({
  fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max).catch(19),
  lineSpacing: z.number().min(LINE_SPACING_RANGE.min).max(LINE_SPACING_RANGE.max).catch(1.6),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max).catch(1),
  cardBackground: z.int().min(0).max(3).catch(0),
  reminderEnabled: z.boolean().catch(false),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).catch('07:30'),
  reminderShowsVerse: z.boolean().catch(true),
  reminderId: z.string().nullable().catch(null),
  onlineTranslations: z.boolean().catch(false),
  translationId: translationIdSchema.catch(BUNDLED_TRANSLATION_ID),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AppearancePreference = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
