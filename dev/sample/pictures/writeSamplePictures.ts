import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

import { getScenePicturePath, LIGHTINGS, SPORTS, TICKET_PICTURE_PATH, VIEWPOINTS } from '../scenes';
import { drawScene } from './drawScene';
import { drawTicket } from './drawTicket';

const PUBLIC_DIRECTORY = join(__dirname, '../../preview/public');

async function writeMissingPicture(relativePath: string, drawPicture: () => string): Promise<void> {
  const path = join(PUBLIC_DIRECTORY, relativePath);
  if (!existsSync(path)) {
    const jpeg = await sharp(Buffer.from(drawPicture())).jpeg({ quality: 88 }).toBuffer();
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, jpeg);
  }
}

/** Renders each picture of the sample journal that is not in Metro's public directory yet. */
export async function writeSamplePictures(): Promise<void> {
  const scenes = SPORTS.flatMap(sport =>
    LIGHTINGS.flatMap(lighting => VIEWPOINTS.map(viewpoint => ({ sport, lighting, viewpoint }))),
  );
  await Promise.all([
    writeMissingPicture(TICKET_PICTURE_PATH, drawTicket),
    ...scenes.map(scene => writeMissingPicture(getScenePicturePath(scene), () => drawScene(scene))),
  ]);
}
