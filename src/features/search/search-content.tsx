import { memo, useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { match } from 'ts-pattern';

import { BookPickerSheet } from './filters/book-picker-sheet';
import { FilterBar } from './filters/filter-bar';
import { ResultList } from './results/result-list';
import { SearchMessage } from './search-message';
import { StartView } from './start/start-view';
import type { SearchActions } from './use-search-form';
import { useSearchRecording } from './use-search-recording';
import { useSearchState } from './use-search-state';
import { useRecentSearches } from '../../data/recent-searches/recent-search-queries';
import type { RecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type SearchRequest } from '../../domain/search/search-request';
import { ScreenScrollView } from '../../ui/screen-scroll-view';

interface SearchContentProps {
  request: SearchRequest;
  actions: SearchActions;
  recorder: RecentSearchRecorder;
}

const QUERY_LENGTH_MESSAGES = {
  tooShort: { title: 'Keep typing', message: `A search needs at least ${MIN_QUERY_LENGTH} letters.` },
  tooLong: {
    title: 'That’s too long to search',
    message: `A search can have up to ${MAX_QUERY_LENGTH} characters. A few words from the verse are enough.`,
  },
};

/** Everything under the search field. */
export const SearchContent = memo(function SearchContent({
  request,
  actions,
  recorder,
}: SearchContentProps): ReactElement {
  const { state, loadNextPage } = useSearchState(request);
  const matches = state.status === 'valid' ? state.results.matches : null;
  useSearchRecording(recorder, matches);
  // This query stays active behind the results, so the list is current in the frame that clears the field.
  const { data: recentSearches } = useRecentSearches();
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
      {match(state)
        .with(
          { status: 'empty' },
          () => recentSearches && <StartView recentSearches={recentSearches} actions={actions} />,
        )
        .with({ status: 'tooShort' }, { status: 'tooLong' }, ({ status }) => (
          <ScreenScrollView onScrollBeginDrag={Keyboard.dismiss} contentContainerStyle={styles.message}>
            <SearchMessage {...QUERY_LENGTH_MESSAGES[status]} />
          </ScreenScrollView>
        ))
        .with({ status: 'valid' }, ({ results }) => (
          <ResultList
            results={results}
            actions={actions}
            onLoadNextPage={loadNextPage}
            onOpenBookPicker={openBookPicker}
          />
        ))
        .exhaustive()}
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

const styles = StyleSheet.create({
  message: { paddingTop: 6 },
});
