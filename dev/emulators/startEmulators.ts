import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import devConfig from '../../firebase.dev.json';
import { hasEmulatorAddress, writeEmulatorAddress } from './environment';
import { EMULATOR_HOST, findFreePorts, isPortFree } from './ports';
import { runFirebaseCli, type RunningEmulators } from './runFirebaseCli';
import { DEV_EMULATOR_PORTS, type EmulatorPorts } from './settings';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** Ignored by git, and inside the repository so that a functions bundle finds node_modules. */
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/emulators');

async function buildFunctions(projectDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, devConfig.functions.source, 'index.ts')],
    outdir: path.join(projectDirectory, devConfig.functions.source, 'lib'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
}

/** Starts the emulators on the ports in firebase.dev.json, with the data of their last run. */
export async function startDevEmulators(): Promise<RunningEmulators> {
  for (const [name, port] of Object.entries(DEV_EMULATOR_PORTS)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} of the ${name} emulator is in use. Free it, or change it in firebase.dev.json.`,
      );
    }
  }
  await buildFunctions(ROOT_DIRECTORY);
  return runFirebaseCli(path.join(OUTPUT_DIRECTORY, 'dev'), [
    `--config=${path.join(ROOT_DIRECTORY, 'firebase.dev.json')}`,
    '--export-on-exit',
    '--import=data',
  ]);
}

/** The CLI takes ports only from a configuration file, whose paths cannot leave its directory. */
async function writeTestProject(projectDirectory: string): Promise<EmulatorPorts> {
  for (const file of [devConfig.firestore.rules, `${devConfig.functions.source}/package.json`]) {
    cpSync(path.join(ROOT_DIRECTORY, file), path.join(projectDirectory, file));
  }
  await buildFunctions(projectDirectory);
  const [auth, firestore, functions, websocketPort, hub, logging, eventarc, tasks] =
    await findFreePorts(8);
  const host = EMULATOR_HOST;
  const emulators = {
    auth: { host, port: auth },
    firestore: { host, port: firestore, websocketPort },
    functions: { host, port: functions },
    hub: { host, port: hub },
    logging: { host, port: logging },
    eventarc: { host, port: eventarc },
    tasks: { host, port: tasks },
    ui: devConfig.emulators.ui,
  };
  writeFileSync(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify({ ...devConfig, emulators }),
  );
  return { auth, firestore, functions };
}

/**
 * Starts empty emulators on free ports and puts their address in the environment, where
 * `readEmulatorAddress` finds it. If the environment already has an address, uses that instance.
 */
export async function startTestEmulators(): Promise<RunningEmulators> {
  // Otherwise the Admin SDK looks for Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  if (hasEmulatorAddress()) {
    return { stop: async () => {} };
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const projectDirectory = mkdtempSync(path.join(OUTPUT_DIRECTORY, 'test-'));
  const ports = await writeTestProject(projectDirectory);
  const emulators = await runFirebaseCli(projectDirectory, []);
  writeEmulatorAddress({ host: EMULATOR_HOST, ports });
  return {
    stop: async () => {
      await emulators.stop();
      rmSync(projectDirectory, { recursive: true, force: true });
    },
  };
}
