import devConfig from '../../firebase.dev.json';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** The `demo-` prefix keeps the Firebase CLI from reaching any real project. */
export const EMULATOR_PROJECT_ID = 'demo-bleacherbook';

export const EMULATOR_FIREBASE_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };

export const DEV_EMULATOR_PORTS: EmulatorPorts = {
  auth: devConfig.emulators.auth.port,
  firestore: devConfig.emulators.firestore.port,
  functions: devConfig.emulators.functions.port,
};

export function getEmulatorFunctionsUrl(host: string, port: number): string {
  return `http://${host}:${port}/${EMULATOR_PROJECT_ID}/us-central1`;
}
