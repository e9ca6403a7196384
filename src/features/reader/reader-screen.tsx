import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChapterReader } from './chapter-reader';
import { parseReaderRoute } from '../../domain/reader/reader-route';
import { NotFoundScreen } from '../../ui/not-found-screen';

export function ReaderScreen(): ReactElement {
  const route = parseReaderRoute(useLocalSearchParams());
  // The key resets the selection, the position and speech when the parameters change.
  return route ? <ChapterReader key={JSON.stringify(route)} route={route} /> : <NotFoundScreen />;
}
