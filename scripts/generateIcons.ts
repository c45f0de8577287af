import { readFile } from 'node:fs/promises';

import { launchChromium } from '../dev/launchChromium';

interface IconVariant {
  /** Side of the centred square of the 108-unit SVG that fills the image. */
  cropSize: number;
  css: string;
}

interface IconFile {
  path: string;
  sizePx: number;
  variant: IconVariant;
}

const SOURCE_PATH = 'src/assets/icon.svg';
const SOURCE_SIZE = 108;
const IOS_DIRECTORY = 'ios/Bleacherbook/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 160;

const MONOCHROME_CSS = `
  #background, .decoration { display: none }
  #foreground { filter: url(#luminance-to-alpha) }
  .shape { fill: white; filter: none }
  .cutout { color: black }`;

const VARIANTS = {
  square: { cropSize: 72, css: '' },
  round: { cropSize: 76, css: 'svg { border-radius: 50% }' },
  background: { cropSize: SOURCE_SIZE, css: '#foreground { display: none }' },
  foreground: { cropSize: SOURCE_SIZE, css: '#background { display: none }' },
  monochrome: { cropSize: SOURCE_SIZE, css: MONOCHROME_CSS },
  notification: { cropSize: 60, css: MONOCHROME_CSS },
} satisfies Record<string, IconVariant>;

const ICON_FILES: IconFile[] = [
  {
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    variant: VARIANTS.square,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE * scale,
    variant: VARIANTS.round,
  })),
  ...listAndroidFiles('mipmap', 'ic_launcher', 48, VARIANTS.round),
  ...listAndroidFiles('mipmap', 'ic_launcher_background', SOURCE_SIZE, VARIANTS.background),
  ...listAndroidFiles('mipmap', 'ic_launcher_foreground', SOURCE_SIZE, VARIANTS.foreground),
  ...listAndroidFiles('mipmap', 'ic_launcher_monochrome', SOURCE_SIZE, VARIANTS.monochrome),
  ...listAndroidFiles('drawable', 'notification_icon', 24, VARIANTS.notification),
  ...listAndroidFiles('drawable', 'launch_logo', LAUNCH_LOGO_SIZE, VARIANTS.round),
];

function listAndroidFiles(
  resourceType: string,
  name: string,
  sizeDp: number,
  variant: IconVariant,
): IconFile[] {
  return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
    path: `${ANDROID_DIRECTORY}/${resourceType}-${density}/${name}.png`,
    sizePx: sizeDp * scale,
    variant,
  }));
}

function createPageHtml(svg: string, { cropSize, css }: IconVariant): string {
  const offset = (SOURCE_SIZE - cropSize) / 2;
  const croppedSvg = svg.replace(
    /viewBox=".*?"/,
    `viewBox="${offset} ${offset} ${cropSize} ${cropSize}"`,
  );
  return `<style>body { margin: 0 } svg { display: block } ${css}</style>${croppedSvg}`;
}

async function main(): Promise<void> {
  const svg = await readFile(SOURCE_PATH, 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { path, sizePx, variant } of ICON_FILES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(createPageHtml(svg, variant));
      // The App Store rejects an icon that has an alpha channel.
      await page.screenshot({ path, omitBackground: variant !== VARIANTS.square });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${ICON_FILES.length} images from ${SOURCE_PATH}`);
}

main();
