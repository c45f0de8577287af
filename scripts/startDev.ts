import { parseArgs } from 'node:util';

import type { RunningEmulators } from '../dev/emulators/runFirebaseCli';
import { startDevEmulators } from '../dev/emulators/startEmulators';
import { writeSamplePictures } from '../dev/sample/pictures/writeSamplePictures';
import { getSampleVariant } from '../dev/sample/sampleVariants';
import { startMetro } from '../dev/startMetro';

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  sample: { type: 'string', default: '' },
} as const;

function printInstructions(previewUrl: string): void {
  console.log(`
Bleacherbook is running. Press Ctrl-C to stop it.

  Browser preview   ${previewUrl}
  Sample journal    ${previewUrl}/?device=sample&sample=standard
  A second device   ${previewUrl}/?device=second
  Phone             npm run ios, or npm run android, in another terminal
`);
}

/** Resolves to null, after printing the cause, if the emulators cannot start. */
async function tryStartEmulators(): Promise<RunningEmulators | null> {
  console.log('Starting the Firebase emulators...');
  try {
    const emulators = await startDevEmulators();
    console.log('The emulators are ready. Test logins are in Settings.');
    return emulators;
  } catch (error) {
    console.warn((error as Error).message);
    console.warn('Sign-in, sync and sharing are unavailable. The offline journal still works.');
    return null;
  }
}

async function main(): Promise<void> {
  const { port, sample } = parseArgs({ options: OPTIONS }).values;
  if (sample) {
    console.log(`An empty journal will load ${getSampleVariant(sample).gameCount} sample games.`);
  }
  await writeSamplePictures();
  const metro = await startMetro({
    port: Number(port),
    environment: { EXPO_PUBLIC_SAMPLE: sample },
    isInteractive: true,
  });
  process.on('SIGINT', metro.stop).on('SIGTERM', metro.stop);
  printInstructions(metro.url);
  const emulators = await tryStartEmulators();

  await metro.exited;
  console.log('Stopping...');
  await emulators?.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
