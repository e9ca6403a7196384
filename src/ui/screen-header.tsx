import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { MAX_CONTROL_FONT_SCALE } from './tokens';
import { useNavigateBack } from './use-navigate-back';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  trailing?: ReactNode;
}

/** The top bar of a stack screen. `children` follow the title. */
export function ScreenHeader({ title, isModal = false, trailing, children }: ScreenHeaderProps): ReactElement {
  const navigateBack = useNavigateBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        iconSize={26}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigateBack}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="navigationTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 4, paddingRight: 8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1, marginLeft: 6 },
});
