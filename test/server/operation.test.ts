import { startDatabaseProxy, type DatabaseProxy } from './support/database-proxy';
import { startServerProcess, type ListeningServerProcess } from './support/server-process';
import { createTemporaryDatabase, type TemporaryDatabase } from './support/temporary-database';

const CHAPTER_PATH = '/api/translations/kjv/43/3';

let database: TemporaryDatabase;
let proxy: DatabaseProxy;
let server: ListeningServerProcess;

function sendRequest(path: string, headers?: Record<string, string>): Promise<Response> {
  return fetch(`${server.baseUrl}${path}`, { headers });
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
});

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  server = await startServerProcess(proxy.url);
  // Leaves an idle connection in the pool, as a server in use has.
  await sendRequest('/health');
});

afterEach(async () => {
  await proxy?.close();
  await server?.stop();
});

afterAll(() => database?.drop());

describe('database outage', () => {
  it.each([CHAPTER_PATH, '/api/translations', '/health'])('returns an uncacheable 503 as JSON for %s', async (path) => {
    proxy.dropConnections();

    const response = await sendRequest(path);

    expect(response.status).toBe(503);
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(await response.json()).toEqual({
      statusCode: 503,
      error: 'Service Unavailable',
      message: 'The database is unavailable',
    });
  });

  it('serves chapters again when the database accepts connections again', async () => {
    proxy.dropConnections();
    await server.waitForOutput(/Idle database connection failed/);
    const outageResponse = await sendRequest(CHAPTER_PATH);

    proxy.restoreService();
    const recoveryResponse = await sendRequest(CHAPTER_PATH);

    expect([outageResponse.status, recoveryResponse.status]).toEqual([503, 200]);
  });

  it('returns 503 when the database keeps the connection open and does not respond', async () => {
    void proxy.pauseTraffic();

    const response = await sendRequest(CHAPTER_PATH);

    expect(response.status).toBe(503);
  });
});

describe('shutdown', () => {
  it('finishes a request in progress and exits with code 0 on SIGTERM', async () => {
    const queryWithheld = proxy.pauseTraffic();
    const response = sendRequest(CHAPTER_PATH);
    await queryWithheld;

    const exitCode = server.stop();
    await server.waitForOutput(/Shutting down/);
    proxy.restoreService();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('logs', () => {
  it('records a request without the address of its client', async () => {
    await sendRequest(CHAPTER_PATH, { 'X-Forwarded-For': '203.0.113.7' });

    const [requestLog] = await server.waitForOutput(/.*\/kjv\/43\/3[^]*request completed/);

    expect(requestLog).not.toMatch(/127\.0\.0\.1|203\.0\.113\.7|remote/);
  });
});
