import { match } from 'ts-pattern';

import type { FailedFetch } from './fetch-result';
import { useOnlineChapters } from './use-online-chapters';
import { useSelectedTranslationId } from './use-selected-translation-id';
import { BUNDLED_TRANSLATION_ID, type Chapter } from '../../domain/verse';
import type { ChapterLocation } from '../../domain/verse-id';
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

/** Returns the chapter in the selected translation, or the bundled chapter when that one is unavailable. */
export function useDisplayedChapter({ bookId, chapter }: ChapterLocation): DisplayedChapter {
  const translationId = useSelectedTranslationId();
  const isBundled = translationId === BUNDLED_TRANSLATION_ID;
  const { data: bundledChapter } = useBundledChapter({ bookId, chapter });
  const onlineChapters = useOnlineChapters(isBundled ? [] : [{ translationId, bookId, chapter }]);

  const bundledResult: DisplayedChapter = { chapter: bundledChapter, isDownloading: false, fallback: null };
  if (isBundled) return bundledResult;
  return match(onlineChapters)
    .returnType<DisplayedChapter>()
    .with({ status: 'reading-cache' }, () => ({ chapter: undefined, isDownloading: false, fallback: null }))
    .with({ status: 'downloading' }, () => ({ ...bundledResult, isDownloading: true }))
    .with({ status: 'failed' }, (failedFetch) => ({ ...bundledResult, fallback: { ...failedFetch, translationId } }))
    .with({ status: 'loaded' }, ({ data }) => ({ chapter: data[0], isDownloading: false, fallback: null }))
    .exhaustive();
}
