import { useMemo } from 'react';
import { match } from 'ts-pattern';

import type { FailedFetch } from './fetch-result';
import { useOnlineChapters } from './use-online-chapters';
import { useSelectedTranslationId } from './use-selected-translation-id';
import { BUNDLED_TRANSLATION_ID, type Chapter } from '../../domain/verse';
import { decodeVerseId } from '../../domain/verse-id';
import { getTranslationChapterLocation } from '../../domain/versification';
import { useBundledChapter } from '../verses/verse-queries';

export interface TranslationFallback extends FailedFetch {
  /** The translation that failed to load. */
  translationId: string;
}

export interface DisplayedChapter {
  /** Undefined until the local reads finish. It is the bundled text during a download and after a failure. */
  chapter: Chapter | undefined;
  /** True during the first request for the selected translation's chapter. */
  isDownloading: boolean;
  fallback: TranslationFallback | null;
}

/**
 * Returns the chapter that holds `bundledVerseId` in the selected translation, or in the bundled text when that
 * translation is unavailable. The two can have different chapter numbers.
 */
export function useDisplayedChapter(bundledVerseId: number): DisplayedChapter {
  const translationId = useSelectedTranslationId();
  const isBundled = translationId === BUNDLED_TRANSLATION_ID;
  const { data: bundledChapter } = useBundledChapter(decodeVerseId(bundledVerseId));
  const request = { translationId, ...getTranslationChapterLocation(translationId, bundledVerseId) };
  const onlineChapters = useOnlineChapters(isBundled ? [] : [request]);

  const bundledResult = useMemo(
    (): DisplayedChapter => ({ chapter: bundledChapter, isDownloading: false, fallback: null }),
    [bundledChapter],
  );
  if (isBundled) return bundledResult;
  return match(onlineChapters)
    .returnType<DisplayedChapter>()
    .with({ status: 'reading-cache' }, () => ({ chapter: undefined, isDownloading: false, fallback: null }))
    .with({ status: 'downloading' }, () => ({ ...bundledResult, isDownloading: true }))
    .with({ status: 'failed' }, (failedFetch) => ({ ...bundledResult, fallback: { ...failedFetch, translationId } }))
    .with({ status: 'loaded' }, ({ data }) => ({ chapter: data[0], isDownloading: false, fallback: null }))
    .exhaustive();
}
