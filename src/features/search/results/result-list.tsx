import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';

import { ResultFooter } from './result-footer';
import { ResultHeader } from './result-header';
import { ResultRow } from './result-row';
import type { VerseResult } from '../../../domain/search/search-result';
import { useContentPadding } from '../../../ui/screen-scroll-view';
import type { SearchActions } from '../use-search-form';
import type { SearchResponse } from '../use-search-state';

interface ResultListProps {
  response: SearchResponse;
  actions: SearchActions;
  onLoadNextPage: () => void;
  onOpenBookPicker: () => void;
}

export const ResultList = memo(function ResultList({
  response,
  actions,
  onLoadNextPage,
  onOpenBookPicker,
}: ResultListProps): ReactElement {
  const contentPadding = useContentPadding();
  const { request, verses, verseIds } = response.results;
  const hasNextPage = verses.length < verseIds.length;
  return (
    <FlashList
      // A new list starts at the top in its first frame.
      key={JSON.stringify(request)}
      testID="search-results"
      data={verses}
      keyExtractor={getResultKey}
      renderItem={renderResult}
      ListHeaderComponent={<ResultHeader response={response} actions={actions} onOpenBookPicker={onOpenBookPicker} />}
      ListFooterComponent={hasNextPage ? null : <ResultFooter response={response} actions={actions} />}
      onEndReached={hasNextPage ? onLoadNextPage : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
});

function getResultKey(result: VerseResult): string {
  return String(result.verseId);
}

function renderResult({ item }: ListRenderItemInfo<VerseResult>): ReactElement {
  return <ResultRow result={item} />;
}
