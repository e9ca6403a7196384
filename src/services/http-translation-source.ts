import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { z } from 'zod';

import { TranslationSourceError, type TranslationSource } from './translation-source';
import {
  buildChapterRequestPath,
  chapterResponseSchema,
  translationListResponseSchema,
  TRANSLATIONS_PATH,
} from '../domain/translation-contract';

/** Covers the connection, the headers and the body. */
const REQUEST_TIMEOUT_MS = 8_000;

/** When `baseUrl` is undefined or empty, every call fails with `not-configured` and no request is made. */
export function createHttpTranslationSource(baseUrl: string | undefined): TranslationSource {
  async function requestJson<Body>(path: string, schema: z.ZodType<Body>): Promise<Body> {
    if (!baseUrl) throw new TranslationSourceError('not-configured', 'baseUrl of the translations API is not set');
    const url = `${baseUrl.replace(/\/+$/, '')}${path}`;
    const bodyText = await fetchTextWithTimeout(url);
    try {
      return schema.parse(JSON.parse(bodyText));
    } catch (cause) {
      throw new TranslationSourceError('invalid-response', `GET ${url} returned an invalid body`, { cause });
    }
  }

  return {
    async listTranslations() {
      const { translations } = await requestJson(TRANSLATIONS_PATH, translationListResponseSchema);
      return translations;
    },

    async getChapter(translationId, bookId, chapter) {
      const requestedPath = buildChapterRequestPath({ translationId, bookId, chapter });
      const response = await requestJson(requestedPath, chapterResponseSchema);
      const receivedPath = buildChapterRequestPath(response);
      if (receivedPath !== requestedPath) {
        throw new TranslationSourceError('invalid-response', `Expected ${requestedPath}, received ${receivedPath}`);
      }
      return response.verses;
    },
  };
}

// On Android, response.text() of expo/fetch never settles after an abort, so an abort signal alone is not a timeout.
async function fetchTextWithTimeout(url: string): Promise<string> {
  const abortController = new AbortController();
  try {
    return await withTimeout(() => fetchText(url, abortController.signal), REQUEST_TIMEOUT_MS);
  } catch (cause) {
    abortController.abort();
    if (cause instanceof TranslationSourceError) throw cause;
    if (cause instanceof TimeoutError) {
      throw new TranslationSourceError('timeout', `GET ${url} exceeded ${REQUEST_TIMEOUT_MS} ms`, { cause });
    }
    throw new TranslationSourceError('network-error', `GET ${url} failed`, { cause });
  }
}

async function fetchText(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, { signal, credentials: 'omit', headers: { Accept: 'application/json' } });
  if (!response.ok) throw new TranslationSourceError('http-error', `GET ${url} returned status ${response.status}`);
  return response.text();
}
