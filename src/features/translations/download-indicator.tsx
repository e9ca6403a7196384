import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../ui/theme';

interface DownloadIndicatorProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function DownloadIndicator({ label, style }: DownloadIndicatorProps): ReactElement {
  const colors = useColors();
  // Unlike View, ActivityIndicator does not convert aria-label.
  return (
    <ActivityIndicator accessible role="progressbar" accessibilityLabel={label} color={colors.accent} style={style} />
  );
}
