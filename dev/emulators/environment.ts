import type { EmulatorPorts } from './settings';

interface EmulatorAddress {
  host: string;
  ports: EmulatorPorts;
}

/** Each holds `host:port`. The Admin SDK reads the first two. */
const VARIABLE_NAMES = {
  auth: 'FIREBASE_AUTH_EMULATOR_HOST',
  firestore: 'FIRESTORE_EMULATOR_HOST',
  functions: 'FIREBASE_FUNCTIONS_EMULATOR_HOST',
};

function readUrl(variableName: string): URL {
  const address = process.env[variableName];
  if (!address) {
    throw new Error(`${variableName} is not set; see jest.emulators.config.js.`);
  }
  return new URL(`http://${address}`);
}

export function hasEmulatorAddress(): boolean {
  return Object.values(VARIABLE_NAMES).every(name => process.env[name]);
}

/** Returns where the emulators of this test run or benchmark listen. */
export function readEmulatorAddress(): EmulatorAddress {
  return {
    host: readUrl(VARIABLE_NAMES.firestore).hostname,
    ports: {
      auth: Number(readUrl(VARIABLE_NAMES.auth).port),
      firestore: Number(readUrl(VARIABLE_NAMES.firestore).port),
      functions: Number(readUrl(VARIABLE_NAMES.functions).port),
    },
  };
}

export function writeEmulatorAddress({ host, ports }: EmulatorAddress): void {
  process.env[VARIABLE_NAMES.auth] = `${host}:${ports.auth}`;
  process.env[VARIABLE_NAMES.firestore] = `${host}:${ports.firestore}`;
  process.env[VARIABLE_NAMES.functions] = `${host}:${ports.functions}`;
}
