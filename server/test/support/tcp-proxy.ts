import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { after } from 'node:test';

/** A TCP proxy for the PostgreSQL connection, with which a test simulates network failures. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isRefusing = false;

  const proxy = createServer((socket) => {
    if (isRefusing) return socket.destroy();
    sockets.push(socket);
    return pipeline(socket, connect(target), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  after(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    dropConnections() {
      isRefusing = true;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    /** Connections stay open, but nothing reaches the database. */
    stallConnections() {
      isRefusing = true;
      for (const socket of sockets) socket.pause();
    },
    restoreConnections() {
      isRefusing = false;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}
