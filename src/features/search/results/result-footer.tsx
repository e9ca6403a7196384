import type { ReactElement } from 'react';

import { ResultLimitBanner } from './result-limit-banner';
import { Suggestions } from './suggestions';
import { useTrailingSuggestions, type SearchResults } from '../../../data/search/search-queries';
import { hasTrailingSuggestions, isCapped, type SearchMatches } from '../../../domain/search/search-result';
import { ThemeChips } from '../../topics';
import type { SearchActions } from '../use-search-form';

interface ResultFooterProps {
  results: SearchResults;
  actions: SearchActions;
}

/** What follows the last match. */
export function ResultFooter({ results, actions }: ResultFooterProps): ReactElement | null {
  const { matches, reference, topic, leadingSuggestions } = results;
  if (isCapped(matches)) return <ResultLimitBanner onSortOrderChange={actions.setSortOrder} />;
  if (hasTrailingSuggestions(matches)) return <TrailingSuggestions matches={matches} onSearch={actions.submitText} />;
  const hasFoundNothing = matches.totalCount === 0 && !reference && !topic && leadingSuggestions?.verses.length === 0;
  return hasFoundNothing ? <ThemeChips /> : null;
}

interface TrailingSuggestionsProps {
  matches: SearchMatches;
  onSearch: (query: string) => void;
}

/** These can load later than the matches, because they move none of them. */
function TrailingSuggestions({ matches, onSearch }: TrailingSuggestionsProps): ReactElement | null {
  const { data: suggestions } = useTrailingSuggestions(matches);
  return suggestions ? <Suggestions suggestions={suggestions} onSearch={onSearch} /> : null;
}
