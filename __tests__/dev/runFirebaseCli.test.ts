import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { isPortFree } from '../../dev/emulators/ports';
import { runFirebaseCli } from '../../dev/emulators/runFirebaseCli';
import { createTemporaryDirectory } from '../../dev/fakes/temporaryDirectories';
import { startHttpServer } from '../support/startHttpServer';

const ORIGINAL_PATH = process.env.PATH;

afterEach(() => {
  process.env.PATH = ORIGINAL_PATH;
});

/** Runs with a PATH that has only the given shell scripts. */
function runWithCommands(scriptsByName) {
  const directory = createTemporaryDirectory();
  for (const [name, script] of Object.entries(scriptsByName)) {
    writeFileSync(path.join(directory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }
  process.env.PATH = directory;
  return runFirebaseCli(directory, []);
}

it.each([
  ['Java is missing', { firebase: 'exit 0' }, 'java is not on PATH'],
  ['the CLI is missing', { java: 'exit 0' }, 'firebase is not on PATH'],
  [
    'the CLI fails',
    { java: 'exit 0', firebase: 'echo "Error: port taken"; exit 1' },
    /exited with 1.*port taken/s,
  ],
  [
    'the functions do not load',
    { java: 'exit 0', firebase: 'echo emulators-ready; read line' },
    'dev/functions failed to load',
  ],
])('names the cause if %s', async (_description, scriptsByName, expectedMessage) => {
  await expect(runWithCommands(scriptsByName)).rejects.toThrow(expectedMessage);
});

it('detects a port that is in use', async () => {
  const server = await startHttpServer(() => {});

  const isFree = await isPortFree(Number(new URL(server.url).port));
  await server.stop();

  expect(isFree).toBe(false);
});
