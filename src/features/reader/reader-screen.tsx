import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { ChapterReader } from './chapter-reader';
import { parseReaderRoute } from '../../domain/reader/reader-route';
import { NotFoundScreen } from '../../ui/not-found-screen';

export function ReaderScreen(): ReactElement {
  const route = parseReaderRoute(useLocalSearchParams());
  // The text is painted before the toolbar, which then appears during the screen transition.
  const isToolbarVisible = useDeferredValue(true, false);
  if (!route) return <NotFoundScreen />;
  // The key resets the selection, the position and speech when the parameters change.
  return <ChapterReader key={JSON.stringify(route)} initialRoute={route} isToolbarVisible={isToolbarVisible} />;
}
