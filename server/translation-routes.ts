import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

import { HttpError } from './http-error';
import type { TranslationStore } from './translation-store';
import {
  CHAPTER_ROUTE,
  chapterRequestSchema,
  TRANSLATIONS_PATH,
  type ChapterRequest,
  type ChapterResponse,
  type TranslationListResponse,
} from '../src/domain/translation-contract';
import { isValidChapter } from '../src/domain/verse-id-schema';

// stale-if-error lets a CDN keep serving for 7 days while the origin returns 503.
const LIST_CACHE_CONTROL = 'public, max-age=3600, stale-if-error=604800';
const CHAPTER_CACHE_CONTROL = 'public, max-age=86400, stale-if-error=604800';

export async function registerTranslationRoutes(
  app: FastifyInstance,
  { store }: { store: TranslationStore },
): Promise<void> {
  await app.register(etag);

  app.get(TRANSLATIONS_PATH, async (_request, reply): Promise<TranslationListResponse> => {
    const translations = await store.listTranslations();
    reply.header('Cache-Control', LIST_CACHE_CONTROL);
    return { translations };
  });

  app.get(CHAPTER_ROUTE, async (request, reply): Promise<ChapterResponse> => {
    const chapterRequest = parseChapterRequest(request.params);
    const { translationId, bookId, chapter } = chapterRequest;
    const verses = isValidChapter(chapterRequest) ? await store.listChapterVerses(chapterRequest) : [];
    if (verses.length === 0) {
      throw new HttpError(404, `No text for translationId ${translationId}, bookId ${bookId}, chapter ${chapter}`);
    }
    reply.header('Cache-Control', CHAPTER_CACHE_CONTROL);
    return { translationId, bookId, chapter, verses };
  });
}

function parseChapterRequest(parameters: unknown): ChapterRequest {
  const result = chapterRequestSchema.safeParse(parameters, { reportInput: true });
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message, input }) => `${path.join('.')} ${message}, received ${JSON.stringify(input)}`,
  );
  throw new HttpError(400, messages.join('; '));
}
