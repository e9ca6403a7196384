import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { StyledText } from '../../../domain/text-segments';
import { createStylesHook } from '../../../ui/theme';
import { VerseSummary } from '../../../ui/verse-summary';

export interface PassageQuoteProps {
  reference: string;
  /** Null for a verse that the ASV omits. */
  passage: StyledText | null;
}

/** The passage above an editor's field. It shrinks and scrolls, so the field stays usable above the keyboard. */
export function PassageQuote({ reference, passage }: PassageQuoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <VerseSummary reference={reference} verse={passage} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: {
    flexShrink: 1,
    maxHeight: '50%',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: 16, paddingVertical: 12 },
}));
