import { router } from 'expo-router';

/** Returns to the previous screen, or to Study when a deep link opened the only screen in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
