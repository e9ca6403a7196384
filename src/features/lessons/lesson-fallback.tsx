import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

/** Replaces a lesson screen that has no lesson to show: an empty frame while `isPending`, and not-found after it. */
export function LessonFallback({ isPending }: { isPending: boolean }): ReactElement {
  if (!isPending) return <NotFoundScreen message="This lesson or passage may have been deleted." />;
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
