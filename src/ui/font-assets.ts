import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

import { FONTS } from './tokens';

export const FONT_ASSETS = {
  [FONTS.serif]: Literata_400Regular,
  [FONTS.serifItalic]: Literata_400Regular_Italic,
  [FONTS.serifMedium]: Literata_500Medium,
  [FONTS.serifSemiBold]: Literata_600SemiBold,
  [FONTS.sans]: Inter_400Regular,
  [FONTS.sansMedium]: Inter_500Medium,
  [FONTS.sansSemiBold]: Inter_600SemiBold,
};
