import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { allocatePort } from '../support/ports';

/** Starts a TCP proxy to `databaseUrl`. `traffic` emits `message` for each write by a client. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const traffic = new EventEmitter();
  const proxy = createServer({ noDelay: true }, (client) => {
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    client.on('data', () => traffic.emit('message'));
    // A killed client resets its connection, so errors are expected.
    pipeline(client, database, client, () => {});
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await allocatePort()}`;
  await once(proxy.listen(Number(proxyUrl.port), proxyUrl.hostname), 'listening');
  return { url: proxyUrl.href, traffic, stop: () => proxy.close() };
}
