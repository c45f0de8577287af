import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { findFreePorts, isPortFree } from './emulators/ports';

const PREVIEW_DIRECTORY = join(__dirname, 'preview');
const POLL_INTERVAL_MS = 200;

interface MetroOptions {
  /** Defaults to a free port. */
  port?: number;
  environment?: Record<string, string>;
  /** Whether Metro prints its log and reloads the app when a file changes. */
  isInteractive?: boolean;
}

export interface MetroServer {
  url: string;
  /** Resolves when the Metro process exits. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts Metro for the preview and for debug builds, and resolves once it accepts requests. */
export async function startMetro({
  port: requestedPort,
  environment = {},
  isInteractive = false,
}: MetroOptions = {}): Promise<MetroServer> {
  const port = requestedPort ?? (await findFreePorts(1))[0];
  if (!(await isPortFree(port))) {
    throw new Error(`Port ${port} is in use. Free it, or choose another with --port.`);
  }
  const url = `http://localhost:${port}`;
  const metroProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', PREVIEW_DIRECTORY, '--port', String(port)],
    {
      stdio: ['ignore', isInteractive ? 'inherit' : 'ignore', 'inherit'],
      env: {
        ...process.env,
        CI: isInteractive ? undefined : '1',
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
