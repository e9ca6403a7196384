import type { ReactElement } from 'react';

import { usePrefetchChapter } from '../../../data/verses/use-prefetch-chapter';
import type { VerseResult } from '../../../domain/search/search-result';
import { decodeVerseId, getSingleVerseRange } from '../../../domain/verse-id';
import { AppText } from '../../../ui/app-text';
import { ReferenceRow } from '../../../ui/reference-row';
import { VerseSpans } from '../../../ui/verse-spans';
import { AddToLessonButton } from '../../lessons';

export function ResultRow({ result: { verseId, snippet } }: { result: VerseResult }): ReactElement {
  const prefetchChapter = usePrefetchChapter();
  const range = getSingleVerseRange(verseId);
  return (
    <ReferenceRow
      range={range}
      onPressIn={() => prefetchChapter(decodeVerseId(verseId))}
      renderAction={(style) => <AddToLessonButton ranges={[range]} style={style} />}
    >
      <AppText testID="search-result-text" variant="verse">
        <VerseSpans verse={{ text: snippet.text, italicRanges: [] }} matchRanges={snippet.highlightRanges} />
      </AppText>
    </ReferenceRow>
  );
}
