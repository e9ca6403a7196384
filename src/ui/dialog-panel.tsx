import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { KeyboardSafeView } from './keyboard-safe-view';
import { createStylesHook } from './theme';
import { RADII, SCREEN_MARGIN, SHADOWS } from './tokens';

interface DialogPanelProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Stays visible while the rest scrolls. */
  buttons: ReactNode;
}

const PANEL_PADDING = 22;

/** The centered panel of a dialog, inside an `Overlay`. */
export function DialogPanel({ title, message, buttons, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <KeyboardSafeView>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            persistentScrollbar
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText variant="secondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={[styles.buttons, isScrollable && styles.scrollEdge]}>{buttons}</View>
        </View>
      </View>
    </KeyboardSafeView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: PANEL_PADDING,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 10 },
  buttons: {
    marginHorizontal: -PANEL_PADDING,
    paddingHorizontal: PANEL_PADDING,
    paddingTop: 19,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  // Shows that the content continues when it is cut between two lines.
  scrollEdge: { borderColor: colors.controlTrack },
}));
