import type { ReactElement } from 'react';

import { RecentSearchRow } from './recent-search-row';
import { useDeleteRecentSearches, useRestoreRecentSearches } from '../../../data/recent-searches/recent-search-queries';
import type { RecentSearch } from '../../../domain/recent-search';
import { ListGroup } from '../../../ui/list-group';
import { SectionHeader } from '../../../ui/section-header';
import { TextButton } from '../../../ui/text-button';
import { useShowToast } from '../../../ui/toast';

interface RecentSearchListProps {
  searches: readonly RecentSearch[];
  onSelect: (search: RecentSearch) => void;
}

/** Renders nothing for an empty list. It must stay mounted then, or the deletion of the last entry shows no Undo. */
export function RecentSearchList({ searches, onSelect }: RecentSearchListProps): ReactElement | null {
  const { mutate: deleteSearches } = useDeleteRecentSearches();
  const { mutate: restoreSearches } = useRestoreRecentSearches();
  const showToast = useShowToast();

  function deleteWithUndo(deletedSearches: readonly RecentSearch[], message: string): void {
    const ids = deletedSearches.map((search) => search.id);
    const undoAction = { label: 'Undo', onPress: () => restoreSearches(deletedSearches) };
    deleteSearches(ids, { onSuccess: () => showToast({ message, action: undoAction }) });
  }

  if (searches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent"
        trailing={
          <TextButton
            label="Clear"
            aria-label="Clear recent searches"
            onPress={() => deleteWithUndo(searches, 'Cleared recent searches')}
          />
        }
      />
      <ListGroup>
        {searches.map((search) => (
          <RecentSearchRow
            key={search.id}
            search={search}
            onPress={() => onSelect(search)}
            onRemove={() => deleteWithUndo([search], 'Removed from recent searches')}
          />
        ))}
      </ListGroup>
    </>
  );
}
