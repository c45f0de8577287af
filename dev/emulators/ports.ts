import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

export const EMULATOR_HOST = '127.0.0.1';

/** Below the ephemeral range, so that no outgoing connection takes a port during start-up. */
const MIN_PORT = 15_000;
const MAX_PORT = 30_000;

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, EMULATOR_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findFreePorts(count: number): Promise<number[]> {
  const ports = new Set<number>();
  while (ports.size < count) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (await isPortFree(port)) {
      ports.add(port);
    }
  }
  return [...ports];
}
