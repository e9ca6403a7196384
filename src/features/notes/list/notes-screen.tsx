import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { AnnotationCard } from './annotation-card';
import { DraftList } from './draft-list';
import { EmptyList } from './empty-list';
import { KindFilter } from './kind-filter';
import { ListToolbar } from './list-toolbar';
import { useAnnotationCount, useAnnotations } from '../../../data/annotations/annotation-queries';
import type { HighlightColor } from '../../../domain/annotations';
import type { Annotation, AnnotationFilter, AnnotationOrder } from '../../../domain/notes/annotation';
import { parseSearchTerms } from '../../../domain/notes/search-text';
import { useCurrentDate } from '../../../services/use-current-date';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { ScreenScrollView, useContentPadding } from '../../../ui/screen-scroll-view';
import { SearchField } from '../../../ui/search-field';
import { SCREEN_MARGIN } from '../../../ui/tokens';

const SEARCH_DEBOUNCE_MS = 200;

export function NotesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<AnnotationFilter['kind']>('all');
  const [color, setColor] = useState<HighlightColor | null>(null);
  const [order, setOrder] = useState<AnnotationOrder>('newest');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const activeQuery = query === '' ? '' : debouncedQuery;
  const filter = useMemo(
    () => ({ kind, color, searchTerms: parseSearchTerms(activeQuery) }),
    [kind, color, activeQuery],
  );

  const { data: results, isPlaceholderData, fetchNextPage } = useAnnotations(filter, order);
  const { data: totalCount = 0 } = useAnnotationCount();
  const currentDate = useCurrentDate();
  const contentPadding = useContentPadding();
  const isFiltered = kind !== 'all' || color !== null || filter.searchTerms.length > 0;
  // The previous filter's empty result must not flash "Nothing saved yet" while the whole list loads.
  const isEmpty = results?.matchCount === 0 && (isFiltered || !isPlaceholderData);

  const listRef = useRef<FlashListRef<Annotation>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, order]);

  function clearFilter(): void {
    setQuery('');
    setKind('all');
    setColor(null);
  }

  const emptyList = <EmptyList filter={filter} currentDate={currentDate} onClearFilter={clearFilter} />;
  if (isEmpty && !isFiltered) {
    return (
      <Screen>
        <ScreenHeader title="Notes" />
        <ScreenScrollView contentContainerStyle={styles.emptyContent}>
          <DraftList currentDate={currentDate} />
          {emptyList}
        </ScreenScrollView>
      </Screen>
    );
  }

  const header = (
    <>
      {!isFiltered && <DraftList currentDate={currentDate} />}
      {results && totalCount > 0 && (
        <ListToolbar
          matchCount={results.matchCount}
          filter={filter}
          order={order}
          onColorChange={setColor}
          onOrderChange={setOrder}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Notes" />
      {(totalCount > 0 || isFiltered) && (
        <>
          <View style={styles.searchField}>
            <SearchField
              label="Search notes"
              placeholder="Search what you wrote"
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <KindFilter value={kind} onValueChange={setKind} />
        </>
      )}
      {/* The default index keys keep the views in visual order after a sort, and screen readers follow that order. */}
      <FlashList
        ref={listRef}
        testID="annotation-list"
        data={results?.annotations ?? []}
        renderItem={({ item }) => (
          <AnnotationCard annotation={item} searchTerms={filter.searchTerms} currentDate={currentDate} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={isEmpty ? emptyList : null}
        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_MARGIN },
  emptyContent: { flexGrow: 1 },
});
