import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

export function PassageCheckmark({ isDone }: { isDone: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isDone && styles.doneCircle]}>
      {isDone && <Icon icon={Check} color="onAccent" size={17} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  doneCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
