import { memo, type ReactElement } from 'react';

import { RecentSearchList } from './recent-search-list';
import { useRecentSearches } from '../../../data/recent-searches/recent-search-queries';
import type { RecentSearch } from '../../../domain/recent-search';
import { SectionHeader } from '../../../ui/section-header';
import { ThemeChips } from '../../topics';
import { ExampleList } from '../example-list';
import { INTRODUCTORY_EXAMPLES } from '../search-examples';
import type { SearchActions } from '../use-search-form';

interface StartViewProps {
  actions: SearchActions;
}

/** The content for an empty query. */
export const StartView = memo(function StartView({ actions }: StartViewProps): ReactElement | null {
  const { data: recentSearches } = useRecentSearches();
  if (!recentSearches) return null;

  function restoreSearch(search: RecentSearch): void {
    actions.setFilter(search);
    actions.submitText(search.query);
  }

  return (
    <>
      <RecentSearchList searches={recentSearches} onSelect={restoreSearch} />
      {recentSearches.length === 0 && (
        <>
          <SectionHeader title="Try a search" />
          <ExampleList examples={INTRODUCTORY_EXAMPLES} onSearch={actions.submitText} />
        </>
      )}
      <ThemeChips />
    </>
  );
});
