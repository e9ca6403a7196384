import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollapsibleTitle } from './collapsible-title';
import type { SearchActions } from './use-search-form';
import { usePrefetchSearch } from '../../data/search/search-queries';
import { NO_SEARCH_FILTER, type SearchRequest } from '../../domain/search/search-request';
import { SearchField } from '../../ui/search-field';
import { SCREEN_MARGIN } from '../../ui/tokens';

interface SearchHeaderProps {
  text: string;
  actions: SearchActions;
}

/** Runs while the keyboard opens, so that the first search finds the verse table and the index's upper pages in memory. */
const WARM_UP_REQUEST: SearchRequest = { ...NO_SEARCH_FILTER, query: 'thy word', sortOrder: 'bestMatch' };

/** The screen's title and the search field. */
export const SearchHeader = memo(function SearchHeader({ text, actions }: SearchHeaderProps): ReactElement {
  const prefetchSearch = usePrefetchSearch();
  return (
    <View style={styles.header}>
      {/* The title follows the text and not the field's focus, which is lost in the middle of a scroll gesture. */}
      <CollapsibleTitle isCollapsed={text !== ''} onSearch={actions.submitText} />
      <SearchField
        label="Search the Bible"
        placeholder="Word, phrase or John 3:16"
        value={text}
        onFocus={() => prefetchSearch(WARM_UP_REQUEST)}
        onChangeText={actions.changeText}
        onSubmitEditing={() => actions.submitText(text)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
