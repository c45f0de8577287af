import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { closeSync, mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { EMULATOR_PROJECT_ID } from './settings';

export interface RunningEmulators {
  /** Resolves when every emulator process has exited. */
  stop(): Promise<void>;
}

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 12;
const READY_PATTERN = /^emulators-ready$/m;
const FUNCTIONS_LOADED_PATTERN = /Loaded functions definitions from source/;

/**
 * The CLI keeps the emulators up while this command runs, and it runs until its standard input
 * closes. That also happens if this process is killed, so no Java process is ever orphaned.
 */
const KEEP_ALIVE_COMMAND = `node -e "console.log('emulators-ready'); process.stdin.resume()"`;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts one Node process for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

function checkJava(): void {
  if (spawnSync('java', ['-version'], { env: process.env }).status !== 0) {
    throw new Error('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

/** Resolves to the cause of a failed start, or to null once the emulators are ready. */
async function waitForStart(child: ChildProcess, logPath: string): Promise<string | null> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && child.signalCode === null) {
    const log = readFileSync(logPath, 'utf8');
    if (READY_PATTERN.test(log)) {
      return FUNCTIONS_LOADED_PATTERN.test(log) ? null : 'dev/functions failed to load';
    }
    if (Date.now() > deadline) {
      child.kill();
      return `they were not ready after ${START_TIMEOUT_MS} ms`;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return `the Firebase CLI exited with ${child.exitCode ?? child.signalCode}`;
}

/**
 * Starts the emulators and waits until they are ready.
 *
 * @param workingDirectory Receives the logs and the uploaded images.
 * @param cliArguments Further options of `firebase emulators:exec`.
 */
export async function runFirebaseCli(
  workingDirectory: string,
  cliArguments: string[],
): Promise<RunningEmulators> {
  checkJava();
  mkdirSync(workingDirectory, { recursive: true });
  const logPath = path.join(workingDirectory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'w');
  // The CLI finds its emulators through a file in TMPDIR, which concurrent runs must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'emulators-'));
  const child = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      ...cliArguments,
      KEEP_ALIVE_COMMAND,
    ],
    {
      cwd: workingDirectory,
      // Ctrl-C must not reach the CLI, which would exit without exporting its data.
      detached: true,
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        ...CLI_ENVIRONMENT,
        MEDIA_DIRECTORY: path.join(workingDirectory, 'media'),
        TMPDIR: temporaryDirectory,
      },
    },
  );
  closeSync(logDescriptor);
  const exit = new Promise(resolve => child.once('exit', resolve).once('error', resolve));

  async function stopEmulators(): Promise<void> {
    child.stdin?.destroy();
    await exit;
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }

  if (child.pid === undefined) {
    await stopEmulators();
    throw new Error(
      'firebase is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
  const failure = await waitForStart(child, logPath);
  if (failure !== null) {
    const logTail = readFileSync(logPath, 'utf8').trim().split('\n').slice(-LOG_TAIL_LINE_COUNT);
    await stopEmulators();
    throw new Error(
      [`The emulators did not start: ${failure}. See ${logPath}:`, ...logTail].join('\n'),
    );
  }
  return { stop: stopEmulators };
}
