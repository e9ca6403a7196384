import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CollapsibleTitle } from './collapsible-title';
import { SearchContent } from './search-content';
import { useSearchForm } from './use-search-form';
import { createRecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import { useServices } from '../../services/services-context';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SCREEN_MARGIN } from '../../ui/tokens';

/** Renders on every keystroke, so each child other than the field is memoized. */
export function StudyScreen(): ReactElement {
  const { database } = useServices();
  const [recorder] = useState(() => createRecentSearchRecorder(database));
  const { text, request, actions } = useSearchForm(recorder);

  // The screen loses focus when the user opens a result, a passage or a topic.
  useFocusEffect(
    useCallback(() => {
      return function handleScreenBlur() {
        recorder.confirmNewestSearch();
        Keyboard.dismiss();
      };
    }, [recorder]),
  );

  return (
    <Screen>
      <View style={styles.header}>
        {/* The title follows the text and not the field's focus, which is lost in the middle of a scroll gesture. */}
        <CollapsibleTitle isCollapsed={text !== ''} onSearch={actions.submitText} />
        <SearchField
          label="Search the Bible"
          placeholder="Word, phrase or John 3:16"
          value={text}
          onChangeText={actions.changeText}
          onSubmitEditing={() => actions.submitText(text)}
        />
      </View>
      <SearchContent request={request} actions={actions} recorder={recorder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
