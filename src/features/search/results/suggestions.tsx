import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuerySuggestions } from './query-suggestions';
import { ResultRow } from './result-row';
import type { SearchSuggestions } from '../../../domain/search/search-result';
import { SectionHeader } from '../../../ui/section-header';

interface SuggestionsProps {
  suggestions: SearchSuggestions;
  onSearch: (query: string) => void;
}

/** Other queries to try, and verses that are not matches. */
export function Suggestions({ suggestions, onSearch }: SuggestionsProps): ReactElement {
  return (
    <>
      <QuerySuggestions suggestions={suggestions} onSearch={onSearch} />
      {suggestions.verses.length > 0 && (
        <View testID="suggested-verses">
          <SectionHeader title="You may be looking for" />
          {suggestions.verses.map((result, index) => (
            <ResultRow key={index} result={result} />
          ))}
        </View>
      )}
    </>
  );
}
