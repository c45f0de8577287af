import { parseArgs } from 'node:util';

import { writeSamplePictures } from '../dev/sample/pictures/writeSamplePictures';
import { getSampleVariant } from '../dev/sample/sampleVariants';
import { startMetro } from '../dev/startMetro';

const METRO_PORT = 8081;

function printInstructions(previewUrl: string): void {
  console.log(`
Bleacherbook is running. Press Ctrl-C to stop it.

  Browser preview   ${previewUrl}
  Sample journal    ${previewUrl}/?device=sample&sample=standard
  A second device   ${previewUrl}/?device=second
  Phone             npm run ios, or npm run android, in another terminal
`);
}

async function main(): Promise<void> {
  const { sample = '' } = parseArgs({ options: { sample: { type: 'string' } } }).values;
  if (sample) {
    console.log(`An empty journal will load ${getSampleVariant(sample).gameCount} sample games.`);
  }
  await writeSamplePictures();
  const metro = await startMetro({
    port: METRO_PORT,
    environment: { EXPO_PUBLIC_SAMPLE: sample },
    isOutputShown: true,
  });
  process.on('SIGINT', metro.stop).on('SIGTERM', metro.stop);
  printInstructions(metro.url);
  await metro.exited;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
