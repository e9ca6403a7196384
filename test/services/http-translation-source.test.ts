import {
  startFakeTranslationsServer,
  type FakeTranslationsServer,
} from '../../dev/translations-server/fake-translations-server';
import { createHttpTranslationSource } from '../../src/services/http-translation-source';

let server: FakeTranslationsServer;

beforeEach(async () => {
  server = await startFakeTranslationsServer({ port: 0 });
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

function requestChapter(): Promise<unknown> {
  return createHttpTranslationSource(server.baseUrl).getChapter('kjv', 43, 3);
}

it.each(['', '/'])('requests the chapter path when baseUrl ends with "%s"', async (suffix) => {
  await createHttpTranslationSource(`${server.baseUrl}${suffix}`).getChapter('kjv', 43, 3);

  expect(server.requestPaths).toEqual(['/api/translations/kjv/43/3']);
});

it('lists the translations', async () => {
  expect(await createHttpTranslationSource(server.baseUrl).listTranslations()).toEqual([
    { id: 'kjv', name: 'King James Version' },
    { id: 'web', name: 'World English Bible' },
  ]);
});

it.each([undefined, ''])('fails with no request when baseUrl is %p', async (baseUrl) => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  const result = createHttpTranslationSource(baseUrl).getChapter('kjv', 43, 3);

  await expect(result).rejects.toMatchObject({ failure: 'not-configured' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  ['connection-reset', 'network-error'],
  ['http-error', 'http-error'],
  ['malformed-json', 'invalid-response'],
  ['empty-chapter', 'invalid-response'],
  ['wrong-chapter', 'invalid-response'],
] as const)('reports the fault %s as %s, after one request', async (fault, failure) => {
  server.setFault(fault);

  await expect(requestChapter()).rejects.toMatchObject({ failure });
  expect(server.requestPaths).toHaveLength(1);
});

describe('timeout', () => {
  beforeEach(() => {
    // The sockets are real, so the callbacks that drive them keep running.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });

  it('fails after 8 s with no response', async () => {
    server.setFault('no-response');
    const result = requestChapter();

    jest.advanceTimersByTime(8_000);

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  it('accepts a response that arrives just before 8 s', async () => {
    const result = requestChapter();

    jest.advanceTimersByTime(7_999);

    await expect(result).resolves.toHaveLength(36);
  });

  it('fails after 8 s when the headers arrive and the body does not end', async () => {
    server.setFault('incomplete-body');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const result = requestChapter();
    await fetchSpy.mock.results[0]!.value;

    jest.advanceTimersByTime(8_000);

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  it('aborts the request', async () => {
    server.setFault('no-response');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const result = requestChapter();

    jest.advanceTimersByTime(8_000);
    await Promise.allSettled([result]);

    expect(fetchSpy.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
  });
});
