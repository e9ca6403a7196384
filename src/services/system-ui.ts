import type { AppearancePreference } from '../domain/settings';

/** The parts of the interface that the operating system draws. */
export interface SystemUi {
  /** Applies `appearance` to the keyboard, native pickers and system bars. */
  setAppearance(appearance: AppearancePreference): void;
  setRootBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}
