import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { RecentSearchList } from './recent-search-list';
import type { RecentSearch } from '../../../domain/recent-search';
import { ScreenScrollView } from '../../../ui/screen-scroll-view';
import { SectionHeader } from '../../../ui/section-header';
import { ThemeChips } from '../../topics';
import { ExampleList } from '../example-list';
import { INTRODUCTORY_EXAMPLES } from '../search-examples';
import type { SearchActions } from '../use-search-form';

interface StartViewProps {
  recentSearches: readonly RecentSearch[];
  actions: SearchActions;
}

/** The content for an empty query. */
export const StartView = memo(function StartView({ recentSearches, actions }: StartViewProps): ReactElement {
  function restoreSearch(search: RecentSearch): void {
    actions.setFilter(search);
    actions.submitText(search.query);
  }

  return (
    <ScreenScrollView onScrollBeginDrag={Keyboard.dismiss}>
      <RecentSearchList searches={recentSearches} onSelect={restoreSearch} />
      {recentSearches.length === 0 && (
        <>
          <SectionHeader title="Try a search" />
          <ExampleList examples={INTRODUCTORY_EXAMPLES} onSearch={actions.submitText} />
        </>
      )}
      <ThemeChips />
    </ScreenScrollView>
  );
});
