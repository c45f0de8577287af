import { createPhonePage } from '../../dev/createPhonePage';
import { launchChromium } from '../../dev/launchChromium';
import { startMetro } from '../../dev/startMetro';

// The test includes building the bundle with a cold cache.
jest.setTimeout(360_000);

let metro;
let browser;

beforeAll(async () => {
  metro = await startMetro();
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  await metro?.stop();
});

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function addTeam(page, fieldName, teamName) {
  await pressButton(page, fieldName);
  await page.getByRole('searchbox', { name: 'Search or add a team' }).fill(teamName);
  await pressButton(page, `Add “${teamName}”`);
}

async function addPhoto(page) {
  const buffer = await page.screenshot();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose photos'),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}

it('shows a logged game and its photo after a reload, with no console error', async () => {
  const page = await createPhonePage(browser);
  const errorMessages = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
  await page.goto(metro.url);

  await pressButton(page, 'Log your first game');
  await addTeam(page, 'Home team', 'Gulls');
  await addTeam(page, 'Away team', 'Owls');
  await addPhoto(page);
  await pressButton(page, 'Save game');
  await page.getByRole('button', { name: 'Edit game' }).waitFor();
  await page.reload();

  const latestGame = page.getByRole('button', { name: 'Latest game: Gulls v Owls' });
  await page.waitForFunction(
    card => card.querySelector('img')?.naturalWidth > 0,
    await latestGame.elementHandle(),
  );
  expect(errorMessages).toEqual([]);
});
