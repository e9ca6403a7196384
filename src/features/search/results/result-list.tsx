import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ResultFooter } from './result-footer';
import { ResultHeader } from './result-header';
import { ResultRow } from './result-row';
import { useScrollReset } from './use-scroll-reset';
import type { SearchResults } from '../../../data/search/search-queries';
import type { VerseResult } from '../../../domain/search/search-result';
import { SINGLE_BATCH_LAYOUT } from '../../../ui/list-layout';
import { useContentPadding } from '../../../ui/screen-scroll-view';
import type { SearchActions } from '../use-search-form';

interface ResultListProps {
  results: SearchResults;
  actions: SearchActions;
  onLoadNextPage: () => void;
  onOpenBookPicker: () => void;
}

/** Until the first scroll, a search renders only the visible rows. */
const INITIAL_DRAW_DISTANCE = 0;
const SCROLLING_DRAW_DISTANCE = 400;

export const ResultList = memo(function ResultList({
  results,
  actions,
  onLoadNextPage,
  onOpenBookPicker,
}: ResultListProps): ReactElement {
  const contentPadding = useContentPadding();
  const { matches, verses } = results;
  const hasNextPage = verses.length < matches.verseIds.length;
  const { listKey, hasScrolled, handleScroll } = useScrollReset(matches.request);
  // There is no keyExtractor: rows are keyed by index, so the next search updates them in place.
  return (
    <FlashList
      key={listKey}
      testID="search-results"
      data={verses}
      renderItem={renderResult}
      overrideProps={SINGLE_BATCH_LAYOUT}
      ListHeaderComponent={<ResultHeader results={results} actions={actions} onOpenBookPicker={onOpenBookPicker} />}
      ListFooterComponent={hasNextPage ? null : <ResultFooter results={results} actions={actions} />}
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
