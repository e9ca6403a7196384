import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';

import { ResultHeader } from './results/result-header';
import { SearchMessage } from './search-message';
import { StartView } from './start/start-view';
import type { SearchActions } from './use-search-form';
import type { SearchState } from './use-search-state';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../domain/search/search-request';

interface SearchListHeaderProps {
  state: SearchState;
  actions: SearchActions;
  onOpenBookPicker: () => void;
}

const QUERY_LENGTH_MESSAGES = {
  tooShort: { title: 'Keep typing', message: `A search needs at least ${MIN_QUERY_LENGTH} letters.` },
  tooLong: {
    title: 'That’s too long to search',
    message: `A search can have up to ${MAX_QUERY_LENGTH} characters. A few words from the verse are enough.`,
  },
};

/** What precedes the matches. Without a valid query, it is the list's only content. */
export function SearchListHeader({ state, actions, onOpenBookPicker }: SearchListHeaderProps): ReactElement {
  return match(state)
    .with({ status: 'empty' }, () => <StartView actions={actions} />)
    .with({ status: 'tooShort' }, { status: 'tooLong' }, ({ status }) => (
      <View style={styles.message}>
        <SearchMessage {...QUERY_LENGTH_MESSAGES[status]} />
      </View>
    ))
    .with({ status: 'valid' }, ({ results }) => (
      <ResultHeader results={results} actions={actions} onOpenBookPicker={onOpenBookPicker} />
    ))
    .exhaustive();
}

const styles = StyleSheet.create({
  message: { paddingTop: 6 },
});
