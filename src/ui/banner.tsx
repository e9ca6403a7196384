import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton, type LabeledAction } from './text-button';
import { createStylesHook } from './theme';
import { RADII } from './tokens';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: LabeledAction;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, action, isError = false, style }: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, isError && styles.error, style]}>
      <Icon icon={icon} color={isError ? 'danger' : 'text'} />
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  error: { backgroundColor: colors.dangerMuted },
  message: { flex: 1, paddingVertical: 10, fontSize: 14, lineHeight: 19 },
}));
