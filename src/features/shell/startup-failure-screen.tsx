import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { match } from 'ts-pattern';

import { classifyStartupFailure } from './startup';
import { formatFailureMessage } from '../../domain/failure-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
  onIgnoreCorruption: () => void;
  onArchiveDatabase: () => void;
}

export function StartupFailureScreen({
  error,
  onRetry,
  onIgnoreCorruption,
  onArchiveDatabase,
}: StartupFailureScreenProps): ReactElement {
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  if (isConfirmingArchive) {
    return (
      <Screen>
        <EmptyState
          icon={ArchiveRestore}
          title="Start over?"
          message="The app will open without your notes, highlights and lessons. The damaged file is set aside, not deleted. If you have a backup, restore it in Settings."
        >
          <Button variant="danger" label="Start with empty data" onPress={onArchiveDatabase} />
          <Button variant="neutral" label="Cancel" onPress={() => setIsConfirmingArchive(false)} />
        </EmptyState>
      </Screen>
    );
  }

  const failureKind = classifyStartupFailure(error);
  const description = match(failureKind)
    .with('newerDatabase', () => ({
      icon: CircleArrowUp,
      title: 'Update the app',
      message:
        'Your notes were saved by a newer version of the app. They are untouched, and will open after you update.',
    }))
    .with('unreadableDatabase', () => ({
      icon: TriangleAlert,
      title: 'Your saved data can’t be read',
      message: 'The file that holds your notes seems to be damaged. Nothing has been deleted.',
    }))
    .with('partlyReadableDatabase', () => ({
      icon: TriangleAlert,
      title: 'Some saved data is damaged',
      message:
        'Nothing has been deleted. Before you start over, open the app and try to export a backup or your notes in Settings.',
    }))
    .with('other', () => ({
      icon: TriangleAlert,
      title: 'The app couldn’t start',
      message: formatFailureMessage('Nothing you saved was changed.', error),
    }))
    .exhaustive();
  const isPartlyReadable = failureKind === 'partlyReadableDatabase';

  return (
    <Screen>
      <EmptyState {...description}>
        {isPartlyReadable ? (
          <Button label="Open anyway" onPress={onIgnoreCorruption} />
        ) : (
          <Button label="Retry" onPress={onRetry} />
        )}
        {(isPartlyReadable || failureKind === 'unreadableDatabase') && (
          <Button variant="neutral" label="Start over" onPress={() => setIsConfirmingArchive(true)} />
        )}
      </EmptyState>
    </Screen>
  );
}
