import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OMITTED_VERSE_EXPLANATION } from '../../../domain/omitted-verses';
import type { StyledText } from '../../../domain/text-segments';
import { AppText } from '../../../ui/app-text';
import { createStylesHook } from '../../../ui/theme';
import { VerseSpans } from '../../../ui/verse-spans';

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
      <AppText variant="reference">{reference}</AppText>
      {passage ? (
        <AppText variant="verse">
          <VerseSpans verse={passage} />
        </AppText>
      ) : (
        <AppText variant="secondary">{OMITTED_VERSE_EXPLANATION}</AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: { flexGrow: 0, flexShrink: 1, maxHeight: '45%', backgroundColor: colors.surfaceMuted },
  content: { gap: 4, paddingHorizontal: 16, paddingVertical: 14 },
}));
