import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../services/haptics';

export const haptics: Haptics = {
  playLightImpact() {
    // On Android, impactAsync drives the vibrator directly and needs the VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : impactAsync(ImpactFeedbackStyle.Light);
    feedback.catch(console.warn);
  },
};
