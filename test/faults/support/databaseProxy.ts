import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { query } from '../../support/postgres';

const APPLICATION_NAME = 'paintjar_proxied';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A loopback TCP proxy to one test database. It cuts only the connections that were opened with its `url`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  url.searchParams.set('application_name', APPLICATION_NAME);

  return {
    url: url.href,
    /** As in a PostgreSQL restart: each client gets error 57P01. */
    terminateBackends: () =>
      query(
        databaseUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1`,
        [APPLICATION_NAME],
      ),
    /** As in a network failure: each client gets a TCP reset. */
    resetSockets: () => sockets.forEach((socket) => socket.resetAndDestroy()),
    /** As in a PostgreSQL crash: each connection closes without a message. */
    closeSockets: () => sockets.forEach((socket) => socket.destroy()),
    stop: () => once(proxy.close(), 'close'),
  };
}
