import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasFewMatches, isCapped } from './match-counts';
import { QuerySuggestions } from './query-suggestions';
import { ResultLimitBanner } from './result-limit-banner';
import { ResultRow } from './result-row';
import { SectionHeader } from '../../../ui/section-header';
import { ThemeChips } from '../../topics';
import type { SearchActions } from '../use-search-form';
import type { SearchResponse } from '../use-search-state';

interface ResultFooterProps {
  response: SearchResponse;
  actions: SearchActions;
}

/** What follows the last match. It can load later than the matches, because it moves none of them. */
export function ResultFooter({ response, actions }: ResultFooterProps): ReactElement | null {
  const { results, suggestions } = response;
  const { matches, reference, topic } = results;
  if (isCapped(matches)) return <ResultLimitBanner onSortOrderChange={actions.setSortOrder} />;
  if (!suggestions) return null;
  const isResponseEmpty = matches.totalCount === 0 && !reference && !topic && suggestions.verses.length === 0;
  return (
    <>
      {hasFewMatches(matches) && <QuerySuggestions {...suggestions} onSearch={actions.submitText} />}
      {suggestions.verses.length > 0 && (
        <View testID="suggested-verses">
          <SectionHeader title="You may be looking for" />
          {suggestions.verses.map((result, index) => (
            <ResultRow key={index} result={result} />
          ))}
        </View>
      )}
      {isResponseEmpty && <ThemeChips />}
    </>
  );
}
