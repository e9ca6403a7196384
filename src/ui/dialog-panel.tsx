import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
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

/** The centered panel of a dialog, inside an `Overlay`. */
export function DialogPanel({ title, message, buttons, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText variant="secondary">{message}</AppText>}
            {children}
          </ScrollView>
          {buttons}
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
    gap: 20,
    padding: 22,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 10 },
}));
