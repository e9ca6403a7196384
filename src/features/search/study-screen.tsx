import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CollapsibleTitleLayout } from './collapsible-title-layout';
import { QueryField } from './query-field';
import { SearchContent } from './search-content';
import { useSearchForm } from './use-search-form';
import { createRecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import { useServices } from '../../services/services-context';
import { Screen } from '../../ui/screen';

/** Both children are memoized: a keystroke renders only the field, and a search only the content. */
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
      {/* The title follows the text and not the field's focus, which is lost in the middle of a scroll gesture. */}
      <CollapsibleTitleLayout isCollapsed={text !== ''} onSearch={actions.submitText}>
        <QueryField text={text} actions={actions} />
        <SearchContent request={request} actions={actions} recorder={recorder} />
      </CollapsibleTitleLayout>
    </Screen>
  );
}
