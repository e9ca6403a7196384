import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { buildVersePath } from '../../../domain/routes';
import { IconButton } from '../../../ui/icon-button';

export function ReadInContextButton({ verseId }: { verseId: number }): ReactElement {
  function openReader(): void {
    Keyboard.dismiss();
    router.navigate(buildVersePath(verseId));
  }
  return <IconButton icon={BookOpen} label="Read in context" onPress={openReader} />;
}
