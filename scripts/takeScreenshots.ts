import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { createPhonePage } from '../dev/createPhonePage';
import { launchChromium } from '../dev/launchChromium';
import { writeSamplePictures } from '../dev/sample/pictures/writeSamplePictures';
import { startMetro } from '../dev/startMetro';

type Control = [role: Parameters<Page['getByRole']>[0], name: string];

/** The controls to press, in order, to reach each screen after launch. */
const SCREEN_ROUTES: Record<string, Control[]> = {
  home: [['tab', 'Home']],
  recap: [['button', 'Latest game']],
  editor: [
    ['button', 'Latest game'],
    ['button', 'Edit game'],
  ],
  history: [['tab', 'History']],
  gallery: [['tab', 'Gallery']],
  stats: [['tab', 'Stats']],
  'season-review': [
    ['tab', 'Stats'],
    ['button', 'in review'],
  ],
  map: [
    ['tab', 'Stats'],
    ['button', 'Venue map'],
  ],
};

const OUTPUT_DIRECTORY = join(__dirname, '../docs/screenshots');
const OUTPUT_WIDTH = 585;
/** Time for transitions to end, and for images and map tiles to be drawn. */
const RENDER_DELAY_MS = 2000;

async function captureScreen(page: Page, route: Control[]): Promise<Buffer> {
  for (const [role, name] of route) {
    await page.getByRole(role, { name }).first().click();
  }
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function saveScreenshots(previewUrl: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await createPhonePage(browser);
    for (const [screenName, route] of Object.entries(SCREEN_ROUTES)) {
      await page.goto(`${previewUrl}/?sample=standard`);
      const { size } = await sharp(await captureScreen(page, route))
        .resize(OUTPUT_WIDTH)
        .png({ palette: true })
        .toFile(join(OUTPUT_DIRECTORY, `${screenName}.png`));
      console.log(`${screenName}.png ${Math.round(size / 1024)} kB`);
    }
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await writeSamplePictures();
  const metro = await startMetro();
  await saveScreenshots(metro.url).finally(metro.stop);
}

main();
