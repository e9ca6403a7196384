import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ResultFooter } from './results/result-footer';
import { ResultRow } from './results/result-row';
import { SearchListHeader } from './search-list-header';
import { useScrollReset } from './use-scroll-reset';
import type { SearchActions } from './use-search-form';
import type { SearchState } from './use-search-state';
import type { VerseResult } from '../../domain/search/search-result';
import { SINGLE_BATCH_LAYOUT } from '../../ui/list-layout';
import { useContentPadding } from '../../ui/screen-scroll-view';

interface SearchListProps {
  state: SearchState;
  actions: SearchActions;
  onLoadNextPage: () => void;
  onOpenBookPicker: () => void;
}

/** Until the first scroll, a search renders only the visible rows. */
const INITIAL_DRAW_DISTANCE = 0;
const SCROLLING_DRAW_DISTANCE = 400;

/** One list scrolls every state of the screen, so it is mounted and measured before the first results arrive. */
export const SearchList = memo(function SearchList({
  state,
  actions,
  onLoadNextPage,
  onOpenBookPicker,
}: SearchListProps): ReactElement {
  const contentPadding = useContentPadding();
  const results = state.status === 'valid' ? state.results : null;
  const hasNextPage = results !== null && results.verses.length < results.matches.verseIds.length;
  const { listKey, hasScrolled, handleScroll } = useScrollReset(state);
  // There is no keyExtractor: rows are keyed by index, so the next search updates them in place.
  return (
    <FlashList
      key={listKey}
      testID="search-results"
      data={results?.verses}
      renderItem={renderResult}
      overrideProps={SINGLE_BATCH_LAYOUT}
      ListHeaderComponent={<SearchListHeader state={state} actions={actions} onOpenBookPicker={onOpenBookPicker} />}
      ListFooterComponent={results && !hasNextPage ? <ResultFooter results={results} actions={actions} /> : null}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={handleScroll}
      onEndReached={hasNextPage ? onLoadNextPage : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
});

function renderResult({ item }: ListRenderItemInfo<VerseResult>): ReactElement {
  return <ResultRow result={item} />;
}
