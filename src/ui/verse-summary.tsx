import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from './app-text';
import { VerseSpans } from './verse-spans';
import { OMITTED_VERSE_EXPLANATION } from '../domain/omitted-verses';
import type { StyledText } from '../domain/text-segments';

interface VerseSummaryProps {
  reference: string;
  /** Null for a verse that the ASV omits. */
  verse: StyledText | null;
  caption?: string;
  highlightBackgroundColor?: string;
  numberOfLines?: number;
}

/** A reference and its caption, above the text of the verse. */
export function VerseSummary({
  reference,
  verse,
  caption,
  highlightBackgroundColor,
  numberOfLines,
}: VerseSummaryProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <AppText variant="reference">{reference}</AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      {verse ? (
        <AppText variant="verse" numberOfLines={numberOfLines}>
          <Text style={{ backgroundColor: highlightBackgroundColor }}>
            <VerseSpans verse={verse} />
          </Text>
        </AppText>
      ) : (
        <AppText variant="secondary">{OMITTED_VERSE_EXPLANATION}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
});
