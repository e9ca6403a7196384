import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

/** Replaces a lesson screen that has no lesson to show: an empty frame while `isPending`, and not-found after it. */
export function LessonFallback({ isPending }: { isPending: boolean }): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      {!isPending && (
        <EmptyState
          icon={ListOrdered}
          title="We couldn’t find that"
          message="This lesson or passage may have been deleted."
        >
          <Button variant="secondary" label="Open Lessons" onPress={() => router.dismissTo('/lessons')} />
        </EmptyState>
      )}
    </Screen>
  );
}
