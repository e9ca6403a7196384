import type { ReactElement } from 'react';

import type { SearchResults } from '../../../data/search/search-queries';
import { formatCount } from '../../../domain/count-format';
import { NO_SEARCH_FILTER } from '../../../domain/search/search-request';
import { countFilteredMatches, getFilterName } from '../../../domain/search-filter';
import { Button } from '../../../ui/button';
import { SearchMessage } from '../search-message';
import type { SearchActions } from '../use-search-form';

interface NoMatchMessageProps {
  results: SearchResults;
  actions: SearchActions;
}

export function NoMatchMessage({ results, actions }: NoMatchMessageProps): ReactElement {
  const hasFilter = getFilterName(results.matches.request) !== undefined;
  return (
    <SearchMessage title="No verses match" message={formatExplanation(results)}>
      <Button
        variant="secondary"
        isCompact
        label="Clear filters"
        disabled={!hasFilter}
        onPress={() => actions.setFilter(NO_SEARCH_FILTER)}
      />
    </SearchMessage>
  );
}

function formatExplanation({ matches, topic, leadingSuggestions }: SearchResults): string {
  const hiddenCount = countFilteredMatches(matches.bookCounts, NO_SEARCH_FILTER);
  if (hiddenCount > 0) return `Your filter hides ${formatCount(hiddenCount, 'verse')} from the rest of the Bible.`;
  if (leadingSuggestions?.correctedQuery) return 'No verse has this spelling.';
  if (leadingSuggestions?.verses[0]?.isPsalmTitle) return 'This is in the title of a psalm.';
  if (topic) return 'The ASV words this differently. Try the topic above.';
  return 'No verse has all of these words. The ASV may word it differently.';
}
