import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './tokens';

/** The `contentContainerStyle` of a screen's list: the side margins, and room to scroll clear of the home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + 24 };
}

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScreenScrollViewProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
