import { memo, useCallback, useState, type ReactElement } from 'react';

import { BookPickerSheet } from './filters/book-picker-sheet';
import { FilterBar } from './filters/filter-bar';
import { SearchList } from './search-list';
import type { SearchActions } from './use-search-form';
import { useSearchRecording } from './use-search-recording';
import { useSearchState } from './use-search-state';
import { useRecentSearches } from '../../data/recent-searches/recent-search-queries';
import type { RecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import type { SearchRequest } from '../../domain/search/search-request';

interface SearchContentProps {
  request: SearchRequest;
  actions: SearchActions;
  recorder: RecentSearchRecorder;
}

/** Everything under the search field. */
export const SearchContent = memo(function SearchContent({
  request,
  actions,
  recorder,
}: SearchContentProps): ReactElement {
  const { state, loadNextPage } = useSearchState(request);
  const matches = state.status === 'valid' ? state.results.matches : null;
  useSearchRecording(recorder, matches);
  // This query stays active behind the results, so StartView is current in the frame that clears the field.
  useRecentSearches();
  const [isBookPickerOpen, setIsBookPickerOpen] = useState(false);
  const openBookPicker = useCallback(() => setIsBookPickerOpen(true), []);

  return (
    <>
      <FilterBar
        testament={request.testament}
        bookId={request.bookId}
        onFilterChange={actions.setFilter}
        onOpenBookPicker={openBookPicker}
      />
      <SearchList state={state} actions={actions} onLoadNextPage={loadNextPage} onOpenBookPicker={openBookPicker} />
      {isBookPickerOpen && (
        <BookPickerSheet
          filter={request}
          bookCounts={matches?.bookCounts ?? []}
          onFilterChange={actions.setFilter}
          onClose={() => setIsBookPickerOpen(false)}
        />
      )}
    </>
  );
});
