import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchSuggestions } from '../../../domain/search/search-result';
import { AppText } from '../../../ui/app-text';
import { Chip } from '../../../ui/chip';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface QuerySuggestionsProps {
  suggestions: SearchSuggestions;
  onSearch: (query: string) => void;
}

/** Other queries to try: the corrected spelling, and the ASV's words for modern ones. */
export function QuerySuggestions({ suggestions, onSearch }: QuerySuggestionsProps): ReactElement | null {
  const { correctedQuery, wordAlternatives } = suggestions;
  if (correctedQuery === null && wordAlternatives.length === 0) return null;
  return (
    <View>
      {correctedQuery !== null && (
        <Touchable onPress={() => onSearch(correctedQuery)} style={styles.correction}>
          <AppText>
            Did you mean{' '}
            <AppText variant="button" color="accent">
              {correctedQuery}
            </AppText>
            ?
          </AppText>
        </Touchable>
      )}
      {wordAlternatives.map(({ typedWord, replacements }, index) => (
        <View key={index} style={styles.alternatives}>
          <AppText variant="secondary" color="text">{`For “${typedWord}”, try`}</AppText>
          {replacements.map(({ word, query }) => (
            <Chip key={word} label={word} aria-label={`Search for ${query}`} onPress={() => onSearch(query)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  correction: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
