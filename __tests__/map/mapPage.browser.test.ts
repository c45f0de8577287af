import { loadMapPage } from '@/assets/mapData';

import { launchChromium } from '../../dev/launchChromium';

const VIEWPORT = { width: 360, height: 420 };
const LONDON = { id: 'london', latitude: 51.555, longitude: -0.108, isFavorite: false };
const MADRID = { id: 'madrid', latitude: 40.453, longitude: -3.688, isFavorite: true };

let browser;
let page;
let requestedUrls;
let pageErrors;

function postCommand(command) {
  return page.evaluate(
    data => window.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

function waitUntilReady() {
  return page.waitForFunction(() => window.postedEvents.some(event => event.type === 'ready'));
}

async function readEvents(type) {
  const events = await page.evaluate(() => window.postedEvents);
  return events.filter(event => event.type === type);
}

/** Returns the number of pins that lie wholly inside the viewport. */
function countVisiblePins() {
  return page.locator('.pin').evaluateAll(
    pins =>
      pins
        .map(pin => pin.getBoundingClientRect())
        .filter(box => box.left >= 0 && box.top >= 0)
        .filter(box => box.right <= window.innerWidth && box.bottom <= window.innerHeight).length,
  );
}

/** Land is opaque. The sea is the page's background, seen through the tile. */
async function isLandAt(center) {
  await postCommand({ type: 'setCenter', center });
  return page.locator('canvas').evaluateAll(tiles =>
    tiles.some(tile => {
      const { left, top } = tile.getBoundingClientRect();
      const x = window.innerWidth / 2 - left;
      const y = window.innerHeight / 2 - top;
      return tile.getContext('2d').getImageData(x, y, 1, 1).data[3] === 255;
    }),
  );
}

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  page = await browser.newPage({
    viewport: VIEWPORT,
    hasTouch: true,
    offline: true,
    reducedMotion: 'reduce',
  });
  requestedUrls = [];
  pageErrors = [];
  page.on('request', request => requestedUrls.push(request.url()));
  page.on('pageerror', error => pageErrors.push(error.message));
  // A request that the content security policy blocks is reported on the console.
  page.on('console', message => message.type() === 'error' && pageErrors.push(message.text()));
  await page.evaluate(() => {
    window.postedEvents = [];
    window.ReactNativeWebView = { postMessage: data => window.postedEvents.push(JSON.parse(data)) };
  });
  await page.setContent(loadMapPage());
  await waitUntilReady();
});

afterEach(async () => {
  await page.close();
  expect(pageErrors).toEqual([]);
});

it('fits the pins in its first view and makes no network request', async () => {
  await postCommand({ type: 'setPins', pins: [LONDON, MADRID] });

  expect(await countVisiblePins()).toBe(2);
  expect(requestedUrls).toEqual([]);
});

it('fits the pins in a view that has no size when the page loads', async () => {
  await page.evaluate(() => window.postedEvents.splice(0));
  await page.setContent(loadMapPage().replace('<body>', '<body style="height: 0">'));
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(() => document.body.removeAttribute('style'));
  await waitUntilReady();
  await postCommand({ type: 'setPins', pins: [LONDON, MADRID] });

  expect(await countVisiblePins()).toBe(2);
});

it('reports the id of a tapped pin', async () => {
  await postCommand({ type: 'setPins', pins: [LONDON, MADRID] });
  await page.locator('.pin-star').tap();

  expect(await readEvents('pinPress')).toEqual([{ type: 'pinPress', pinId: 'madrid' }]);
  expect(await readEvents('mapPress')).toEqual([]);
});

it('draws a pin at latitude 0, longitude 0', async () => {
  await postCommand({ type: 'setPins', pins: [{ ...LONDON, latitude: 0, longitude: 0 }] });

  expect(await countVisiblePins()).toBe(1);
});

it('clusters two pins at one point, and lets each be tapped', async () => {
  await postCommand({ type: 'setPins', pins: [LONDON, { ...LONDON, id: 'neighbor' }] });
  await page.getByRole('button', { name: '2 venues' }).tap();
  for (const pin of await page.locator('.pin').all()) {
    await pin.tap();
    await postCommand({ type: 'selectPin', pinId: (await readEvents('pinPress')).at(-1).pinId });
  }

  const pinIds = (await readEvents('pinPress')).map(event => event.pinId);
  expect(pinIds.sort()).toEqual(['london', 'neighbor']);
});

it('takes a selected pin out of its cluster', async () => {
  await postCommand({ type: 'setPins', pins: [LONDON, { ...LONDON, id: 'neighbor' }, MADRID] });
  await postCommand({ type: 'selectPin', pinId: 'neighbor' });
  await page.locator('.pin-selected').tap();

  expect(await readEvents('pinPress')).toEqual([{ type: 'pinPress', pinId: 'neighbor' }]);
});

it('keeps its view when the pins change', async () => {
  await postCommand({ type: 'setPins', pins: [LONDON] });
  await postCommand({ type: 'setPins', pins: [LONDON, MADRID] });

  expect(await countVisiblePins()).toBe(1);
});

it('reports a tap beyond the antimeridian with a longitude in range', async () => {
  await postCommand({ type: 'setCenter', center: { latitude: -17, longitude: 179.99 } });
  await page.touchscreen.tap(VIEWPORT.width / 2 + 40, VIEWPORT.height / 2);

  const [{ coordinates }] = await readEvents('mapPress');
  expect(coordinates.latitude).toBeCloseTo(-17, 1);
  expect(coordinates.longitude).toBeCloseTo(-179.9, 1);
});

it('draws land on both sides of the antimeridian, and no band across the sea', async () => {
  await postCommand({ type: 'setPins', pins: [] });

  expect(await isLandAt({ latitude: 67, longitude: 175 })).toBe(true);
  expect(await isLandAt({ latitude: 67, longitude: -178 })).toBe(true);
  expect(await isLandAt({ latitude: 67, longitude: 0 })).toBe(false);
});

it('credits its data', async () => {
  expect(await page.locator('#map').innerText()).toMatch(/Natural Earth.*GeoNames \(CC BY/);
});
