import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { Client } from 'pg';

/** A TCP proxy in front of PostgreSQL, so a test can cause an outage without control of the database server. */
export interface DatabaseProxy {
  /** The URL of the proxied database. */
  url: string;
  /** Closes every connection, and each new one until `restoreService`. */
  dropConnections(): void;
  /** Keeps connections open and withholds what clients send. Resolves when a client next sends data. */
  pauseTraffic(): Promise<void>;
  /** Ends either outage, and forwards the withheld data. */
  restoreService(): void;
  close(): Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const upstreamSockets = new Set<Socket>();
  const events = new EventEmitter();
  let state: 'forwarding' | 'dropping' | 'paused' = 'forwarding';

  const server = createServer((clientSocket) => {
    if (state === 'dropping') {
      clientSocket.destroy();
      return;
    }
    const upstreamSocket = connectToDatabase(databaseUrl);
    upstreamSockets.add(upstreamSocket);
    if (state === 'paused') upstreamSocket.cork();

    function closeSockets(): void {
      upstreamSockets.delete(upstreamSocket);
      upstreamSocket.destroy();
      clientSocket.destroy();
    }
    for (const socket of [clientSocket, upstreamSocket]) socket.on('close', closeSockets).on('error', closeSockets);
    clientSocket.pipe(upstreamSocket).pipe(clientSocket);
    clientSocket.on('data', () => events.emit('clientData'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');

  function dropConnections(): void {
    state = 'dropping';
    for (const socket of upstreamSockets) socket.destroy();
  }

  return {
    url: url.href,
    dropConnections,
    async pauseTraffic() {
      state = 'paused';
      for (const socket of upstreamSockets) socket.cork();
      await once(events, 'clientData');
    },
    restoreService() {
      state = 'forwarding';
      for (const socket of upstreamSockets) socket.uncork();
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}

function connectToDatabase(connectionString: string): Socket {
  const { host, port } = new Client({ connectionString });
  const isSocketDirectory = host.startsWith('/');
  return isSocketDirectory ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}
