import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, type ReactElement } from 'react';

import { HistoryEntryRow } from './history-entry-row';
import { RecentChapters } from './recent-chapters';
import { useHistoryEntries, useRecentChapters } from '../../data/history/history-queries';
import { groupEntriesByDate } from '../../domain/history';
import { useCurrentDate } from '../../services/use-current-date';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';

export function HistoryScreen(): ReactElement {
  const { data: recentChapters } = useRecentChapters();
  const { data: entries, fetchNextPage } = useHistoryEntries();
  const groupedEntries = useMemo(() => groupEntriesByDate(entries ?? []), [entries]);
  const currentDate = useCurrentDate();
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <ScreenHeader title="My Journey" />
      {recentChapters?.length === 0 && (
        <EmptyState
          icon={Footprints}
          title="Your journey starts here"
          message="Each chapter you open is listed here, so you can find your way back."
        >
          <Button variant="secondary" label="Open the Library" onPress={() => router.dismissTo('/library')} />
        </EmptyState>
      )}
      {recentChapters && recentChapters.length > 0 && (
        <FlashList
          testID="history-list"
          data={groupedEntries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryEntryRow entry={item} currentDate={currentDate} />}
          ListHeaderComponent={<RecentChapters chapters={recentChapters} currentDate={currentDate} />}
          onEndReached={() => fetchNextPage({ cancelRefetch: false })}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}
