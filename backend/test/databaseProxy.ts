import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import type { DatabaseConfig } from '../src/config.ts';

/** Starts a TCP proxy to the test database, which runs until the end of the current test. */
export async function startDatabaseProxy({ DATABASE_URL }: DatabaseConfig) {
  const { hostname, port } = new URL(DATABASE_URL);
  const sockets = new Set<Socket>();
  const unreachableSockets = new Set<Socket>();
  let isAvailable = true;
  let dropPattern: RegExp | null = null;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (data) => unreachableSockets.has(source) || destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => unreachableSockets.has(source) || destination.end());
  }

  const server = createServer((client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(Number(port || 3306), hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
    client.on('data', (data) => {
      if (!dropPattern?.test(String(data))) return;
      dropPattern = null;
      client.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  const proxyUrl = new URL(DATABASE_URL);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** Closes every connection and resets new ones until `restoreConnections`. */
    dropConnections,
    restoreConnections: () => void (isAvailable = true),
    /** Forwards the next statement that matches, and closes its connection before the result. */
    dropNextResult: (pattern: RegExp) => void (dropPattern = pattern),
    /** Discards the traffic of the open connections, without telling either side. */
    discardTraffic: () => sockets.forEach((socket) => unreachableSockets.add(socket)),
  };
}
