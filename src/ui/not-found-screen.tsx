import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';

interface NotFoundScreenProps {
  message?: string;
}

/** Shown for an unknown route, and by any screen whose route parameters are invalid. */
export function NotFoundScreen({
  message = 'This link doesn’t lead to anything in the app.',
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState icon={Signpost} title="We couldn’t find that" message={message}>
        <Button variant="secondary" label="Open the Library" onPress={() => router.dismissTo('/library')} />
      </EmptyState>
    </Screen>
  );
}
