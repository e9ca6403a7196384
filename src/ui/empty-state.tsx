import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { createStylesHook } from './theme';
import { RADII, SCREEN_MARGIN } from './tokens';
import { useIsLargeText } from './use-is-large-text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Fills the rest of a screen with an empty or error state. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!isLargeText && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accent" size={32} />
        </View>
      )}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: SCREEN_MARGIN,
    paddingBottom: 112,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentMuted,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { minWidth: 176, maxWidth: '100%', gap: 12, marginTop: 12 },
}));
