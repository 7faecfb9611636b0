import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort, { portNumbers } from 'get-port';

// Above the ports that `fetch` blocks, and below the ephemeral range.
const MIN_PORT = 11_000;
const MAX_PORT = 32_000;
const BLOCK_SIZE = 500;

/** Listens on the first port of an unreserved block until this process exits. Returns that port. */
async function reservePortBlock() {
  for (let port = MIN_PORT; port < MAX_PORT; port += BLOCK_SIZE) {
    try {
      await once(createServer().listen(port, '127.0.0.1').unref(), 'listening');
      return port;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
  }
  throw new Error(`Every port block from ${MIN_PORT} to ${MAX_PORT} is reserved`);
}

let reservation: Promise<number> | undefined;

/** Returns a free port that no other call gets, in this test process or in another. */
export async function allocatePort() {
  reservation ??= reservePortBlock();
  const firstPort = await reservation;
  const candidates = portNumbers(firstPort + 1, firstPort + BLOCK_SIZE - 1);
  return getPort({ host: '127.0.0.1', port: candidates, reserve: true });
}
