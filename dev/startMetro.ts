import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

const PREVIEW_DIRECTORY = join(__dirname, 'preview');
const POLL_INTERVAL_MS = 200;

interface MetroOptions {
  /** 0 selects a free port. */
  port?: number;
  environment?: Record<string, string>;
  isOutputShown?: boolean;
}

export interface MetroServer {
  url: string;
  /** Resolves when the Metro process exits. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Returns `port`, or any free port if it is 0. Rejects with EADDRINUSE if `port` is in use. */
async function resolveFreePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts Metro for the preview and for debug builds, and resolves once it accepts requests. */
export async function startMetro({
  port = 0,
  environment = {},
  isOutputShown = false,
}: MetroOptions = {}): Promise<MetroServer> {
  const freePort = await resolveFreePort(port);
  const url = `http://localhost:${freePort}`;
  const metroProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', PREVIEW_DIRECTORY, '--port', String(freePort)],
    {
      stdio: ['ignore', isOutputShown ? 'inherit' : 'ignore', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
  const exited = once(metroProcess, 'exit');

  while (!(await isResponding(url))) {
    const exitStatus = metroProcess.exitCode ?? metroProcess.signalCode;
    if (exitStatus !== null) {
      throw new Error(`Metro exited with status ${exitStatus} before it served ${url}`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }

  return {
    url,
    exited,
    async stop() {
      metroProcess.kill();
      await exited;
    },
  };
}
