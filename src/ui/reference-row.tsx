import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './touchable';
import { formatRangeReference } from '../domain/reference-format';
import { buildRangePath } from '../domain/routes';
import type { VerseRange } from '../domain/verse-id';

interface ReferenceRowProps extends PropsWithChildren {
  range: VerseRange;
  /** Returns an icon button. `style` positions it beside the reference. */
  renderAction: (style: ViewStyle) => ReactNode;
  onPressIn?: () => void;
}

/** A list row that opens `range` in the Reader. `children` are the text under the reference. */
export function ReferenceRow({ range, renderAction, onPressIn, children }: ReferenceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPressIn={onPressIn} onPress={() => router.navigate(buildRangePath(range))} style={styles.passage}>
        <AppText variant="reference" style={styles.reference}>
          {formatRangeReference(range)}
        </AppText>
        {children}
      </Touchable>
      {renderAction(styles.action)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.border },
  passage: { gap: 4, paddingVertical: 14 },
  reference: { marginRight: MIN_TOUCH_SIZE },
  action: { position: 'absolute', top: 1, right: 0, alignItems: 'flex-end' },
}));
