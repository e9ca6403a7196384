import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/count-format';
import { NO_SEARCH_FILTER } from '../../../domain/search/search-request';
import { countFilteredMatches, getFilterName } from '../../../domain/search-filter';
import { Button } from '../../../ui/button';
import { SearchMessage } from '../search-message';
import type { SearchActions } from '../use-search-form';
import type { SearchResponse } from '../use-search-state';

interface NoMatchMessageProps {
  response: SearchResponse;
  actions: SearchActions;
}

/** Has no title under a topic card, because that search did find something. */
export function NoMatchMessage({ response, actions }: NoMatchMessageProps): ReactElement {
  const { results, hasTopic } = response;
  const hiddenCount = countFilteredMatches(results.bookCounts, NO_SEARCH_FILTER);
  if (hasTopic && hiddenCount === 0) {
    return <SearchMessage message="The ASV says this in other words. The topic gathers the passages about it." />;
  }

  const hasFilter = getFilterName(results.request) !== undefined;
  const message =
    hiddenCount > 0
      ? `Your filter hides ${formatCount(hiddenCount, 'verse')} from the rest of the Bible.`
      : 'No verse has all of these words. The ASV may word it differently.';
  return (
    <SearchMessage title={hasTopic ? undefined : 'No verses match'} message={message}>
      {hasFilter && (
        <Button
          variant="secondary"
          isCompact
          label="Clear filters"
          onPress={() => actions.setFilter(NO_SEARCH_FILTER)}
        />
      )}
    </SearchMessage>
  );
}
