import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchActions } from './use-search-form';
import { usePrefetchSearch } from '../../data/search/search-queries';
import { NO_SEARCH_FILTER, type SearchRequest } from '../../domain/search/search-request';
import { SearchField } from '../../ui/search-field';
import { SCREEN_MARGIN } from '../../ui/tokens';

interface QueryFieldProps {
  text: string;
  actions: SearchActions;
}

/**
 * Runs while the keyboard opens, so that the first search finds the verse table loaded and the FTS5 tables open.
 * Its words are too rare to be precomputed.
 */
const WARM_UP_REQUEST: SearchRequest = { ...NO_SEARCH_FILTER, query: 'mustard grain', sortOrder: 'bestMatch' };

export const QueryField = memo(function QueryField({ text, actions }: QueryFieldProps): ReactElement {
  const prefetchSearch = usePrefetchSearch();
  return (
    <View style={styles.container}>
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
  container: { paddingHorizontal: SCREEN_MARGIN },
});
