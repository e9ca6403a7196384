import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../services/system-ui';

/** Keeps the splash screen visible until `hideSplashScreen`. It must be called before the first render. */
export function retainSplashScreen(): void {
  preventAutoHideAsync().catch(console.warn);
}

export const systemUi: SystemUi = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  setRootBackgroundColor(color) {
    setBackgroundColorAsync(color).catch(console.warn);
  },
  hideSplashScreen() {
    hide();
  },
};
