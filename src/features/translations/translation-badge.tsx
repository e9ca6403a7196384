import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTranslationLabel } from '../../domain/verse';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

export function TranslationBadge({ translationId }: { translationId: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="reference" maxFontSizeMultiplier={1.3}>
        {formatTranslationLabel(translationId)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentMuted,
  },
}));
