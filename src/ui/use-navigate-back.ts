import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a stable function that closes the calling screen, or opens Study when a deep link left no screen below it.
 * The function does nothing once the screen has lost focus, so a double tap closes one screen.
 */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // router.back() queues its action until the next render, so isFocused() would stay true for a second tap.
    if (navigation.canGoBack()) navigation.goBack();
    else router.dismissTo('/');
  }, [navigation]);
}
