import { startServerProcess } from './support/server-process';
import { createTemporaryDatabase } from './support/temporary-database';
import { startFakeTranslationsServer } from '../../dev/translations-server/fake-translations-server';
import { BOOKS } from '../../src/domain/books';
import { chapterResponseSchema, errorResponseSchema } from '../../src/domain/translation-contract';
import { createHttpTranslationSource } from '../../src/services/http-translation-source';

interface ServerUnderTest {
  baseUrl: string;
  close(): Promise<void>;
}

const KJV_JOHN_3_PATH = '/api/translations/kjv/43/3';

async function startRealServer(): Promise<ServerUnderTest> {
  const database = await createTemporaryDatabase();
  const serverProcess = await startServerProcess(database.url);
  return {
    baseUrl: serverProcess.baseUrl,
    async close() {
      await serverProcess.stop();
      await database.drop();
    },
  };
}

describe.each([
  { name: 'the server on PostgreSQL', startServer: startRealServer },
  { name: 'the fake', startServer: () => startFakeTranslationsServer({ port: 0 }) },
])('contract of $name', ({ startServer }) => {
  let server: ServerUnderTest;

  beforeAll(async () => {
    server = await startServer();
  });

  afterAll(() => server?.close());

  function sendRequest(path: string, headers?: Record<string, string>): Promise<Response> {
    return fetch(`${server.baseUrl}${path}`, { headers });
  }

  it('lists the translations', async () => {
    const response = await sendRequest('/api/translations');

    expect(await response.json()).toEqual({
      translations: [
        { id: 'kjv', name: 'King James Version' },
        { id: 'web', name: 'World English Bible' },
      ],
    });
  });

  it('returns a chapter with exactly the fields of the contract', async () => {
    const response = await sendRequest('/api/translations/kjv/19/117');

    expect(response.status).toBe(200);
    expect(response.headers.get('content-type')).toBe('application/json; charset=utf-8');
    expect(await response.json()).toEqual({
      translationId: 'kjv',
      bookId: 19,
      chapter: 117,
      verses: [
        { verse: 1, text: 'O praise the LORD, all ye nations: praise him, all ye people.' },
        {
          verse: 2,
          text: 'For his merciful kindness is great toward us: and the truth of the LORD endureth for ever. Praise ye the LORD.',
        },
      ],
    });
  });

  it('leaves out a verse that the translation omits', async () => {
    const response = await sendRequest('/api/translations/web/44/8');

    const { verses } = chapterResponseSchema.parse(await response.json());
    expect(verses.slice(-4).map(({ verse }) => verse)).toEqual([36, 38, 39, 40]);
  });

  it("serves a chapter to the app's client", async () => {
    const verses = await createHttpTranslationSource(server.baseUrl).getChapter('web', 43, 3);

    expect(verses[15]).toEqual({
      verse: 16,
      text: 'For God so loved the world, that he gave his one and only Son, that whoever believes in him should not perish, but have eternal life.',
    });
  });

  it.each([
    ['kjv', 31_102],
    ['web', 31_098],
  ])('serves every chapter of %s, with %i verses in total', async (translationId, expectedVerseCount) => {
    const source = createHttpTranslationSource(server.baseUrl);
    let verseCount = 0;

    for (const book of BOOKS) {
      for (let chapter = 1; chapter <= book.chapterCount; chapter++) {
        verseCount += (await source.getChapter(translationId, book.id, chapter)).length;
      }
    }

    expect(verseCount).toBe(expectedVerseCount);
  });

  it.each([
    [400, '/api/translations/kjv/john/3'],
    [400, '/api/translations/kjv/0/1'],
    [400, '/api/translations/kjv/43/-1'],
    [400, '/api/translations/kjv/43/3.5'],
    [400, '/api/translations/kjv/43/03'],
    [400, '/api/translations/KJV/43/3'],
    [400, '/api/translations/kjv%00/43/3'],
    [400, '/api/translations/%zz/43/3'],
    [404, '/api/translations/niv/43/3'],
    [404, '/api/translations/kjv/67/1'],
    [404, '/api/translations/kjv/43/22'],
    [404, '/api/translations/kjv/43/99999999999'],
    [404, '/api/unknown'],
  ])('returns %i as JSON for %s', async (statusCode, path) => {
    const response = await sendRequest(path);

    expect(response.status).toBe(statusCode);
    expect(errorResponseSchema.parse(await response.json()).statusCode).toBe(statusCode);
  });

  it('names the malformed parameter and its value', async () => {
    const response = await sendRequest('/api/translations/kjv/john/3');

    expect(await response.json()).toEqual({
      statusCode: 400,
      error: 'Bad Request',
      message: 'bookId must be a positive integer with no leading zero, received "john"',
    });
  });

  it.each([
    [KJV_JOHN_3_PATH, 'public, max-age=86400, stale-if-error=604800'],
    ['/api/translations', 'public, max-age=3600, stale-if-error=604800'],
    ['/api/translations/niv/43/3', 'no-store'],
    ['/health', 'no-store'],
  ])('sends %s with Cache-Control "%s"', async (path, cacheControl) => {
    const response = await sendRequest(path);

    expect(response.headers.get('cache-control')).toBe(cacheControl);
  });

  it.each([KJV_JOHN_3_PATH, '/api/translations'])(
    'returns 304 for %s when If-None-Match has its ETag',
    async (path) => {
      const etag = (await sendRequest(path)).headers.get('etag')!;

      const response = await sendRequest(path, { 'If-None-Match': etag });

      expect(response.status).toBe(304);
    },
  );

  it('returns 200 when If-None-Match has the ETag of another chapter', async () => {
    const etag = (await sendRequest('/api/translations/kjv/43/4')).headers.get('etag')!;

    const response = await sendRequest(KJV_JOHN_3_PATH, { 'If-None-Match': etag });

    expect(response.status).toBe(200);
  });

  it('allows requests from any origin', async () => {
    const response = await sendRequest(KJV_JOHN_3_PATH, { Origin: 'http://localhost:8081' });

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('reports its health', async () => {
    const response = await sendRequest('/health');

    expect(response.status).toBe(200);
    expect(await response.json()).toEqual({ status: 'ok' });
  });
});
