import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

interface DatabaseProxy {
  url: string;
  /** Closes every connection and refuses new ones, as a stopped PostgreSQL does. */
  stopListening: () => Promise<void>;
  resumeListening: () => Promise<void>;
  /** Stops the data of every open connection without closing it, as a network partition does. */
  freezeConnections: () => void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    async stopListening() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
    freezeConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    async resumeListening() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
