import { PassThrough } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';
import { match } from 'ts-pattern';

import { inMemoryTranslationStore } from './in-memory-translation-store';
import { buildApp } from '../../server/app';
import { HttpError } from '../../server/http-error';
import { chapterRequestSchema } from '../../src/domain/translation-contract';

/** `empty-chapter` and `wrong-chapter` are for chapter requests. The others apply to any request. */
export type ServerFault =
  | 'no-response'
  | 'incomplete-body'
  | 'connection-reset'
  | 'http-error'
  | 'malformed-json'
  | 'empty-chapter'
  | 'wrong-chapter';

export interface FakeTranslationsServer {
  baseUrl: string;
  /** The path of each request received, in order. */
  requestPaths: readonly string[];
  /** Applies `fault` to every later request. `null` restores normal responses. */
  setFault(fault: ServerFault | null): void;
  close(): Promise<void>;
}

const TRUNCATED_JSON = '{"translationId":';

/** Serves the real routes from memory, on loopback only. `port` 0 picks a free port. */
export async function startFakeTranslationsServer({ port }: { port: number }): Promise<FakeTranslationsServer> {
  const app = await buildApp(inMemoryTranslationStore, { forceCloseConnections: true });
  const requestPaths: string[] = [];
  let activeFault: ServerFault | null = null;

  app.addHook('preHandler', (request, reply, done) => {
    requestPaths.push(request.url);
    if (activeFault) injectFault(activeFault, request, reply);
    else done();
  });

  return {
    baseUrl: await app.listen({ host: '127.0.0.1', port }),
    requestPaths,
    setFault: (fault) => {
      activeFault = fault;
    },
    close: () => app.close(),
  };
}

function injectFault(fault: ServerFault, request: FastifyRequest, reply: FastifyReply): void {
  match(fault)
    .with('no-response', () => reply.hijack())
    .with('incomplete-body', () => {
      const unendedBody = new PassThrough();
      unendedBody.write(TRUNCATED_JSON);
      reply.type('application/json').send(unendedBody);
    })
    .with('connection-reset', () => request.socket.resetAndDestroy())
    .with('http-error', () => reply.send(new HttpError(503, 'Injected fault')))
    .with('malformed-json', () => reply.type('application/json').send(TRUNCATED_JSON))
    .with('empty-chapter', () => reply.send({ ...chapterRequestSchema.parse(request.params), verses: [] }))
    .with('wrong-chapter', () => {
      const { translationId, bookId, chapter } = chapterRequestSchema.parse(request.params);
      reply.send({ translationId, bookId, chapter: chapter + 1, verses: [{ verse: 1, text: 'Injected fault' }] });
    })
    .exhaustive();
}
