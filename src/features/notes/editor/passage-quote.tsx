import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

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
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.quote} contentContainerStyle={styles.content}>
      <VerseSummary reference={reference} verse={passage} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: { flexGrow: 0, flexShrink: 1, maxHeight: '45%', backgroundColor: colors.surfaceMuted },
  content: { paddingHorizontal: 16, paddingVertical: 14 },
}));
