import { createInvitationLink, parseInvitationToken } from '@/domain/cloud/invitations';

import { launchChromium } from '../../dev/launchChromium';
import { serveInvitationPage } from '../../functions/src/sharing/serveInvitationPage';
import { startHttpServer } from '../support/startHttpServer';

const TOKEN = '0123456789abcdef0123456789abcdef';

let browser, server;

beforeAll(async () => {
  browser = await launchChromium();
  server = await startHttpServer(serveInvitationPage);
});

afterAll(() => Promise.all([browser.close(), server.stop()]));

async function openInvitationPage(token) {
  const page = await browser.newPage();
  await page.goto(createInvitationLink(server.url, token));
  return page;
}

it('links to the app with the token', async () => {
  const page = await openInvitationPage(TOKEN);

  const appLink = await page
    .getByRole('link', { name: 'Open in Bleacherbook' })
    .getAttribute('href');

  expect(appLink).toBe(`bleacherbook://invite/${TOKEN}`);
  expect(parseInvitationToken(appLink)).toBe(TOKEN);
});

it.each(['', TOKEN.slice(0, 20), '<b>text</b>'])(
  'says that a link with token "%s" is incomplete',
  async token => {
    const page = await openInvitationPage(token);

    expect(await page.getByRole('heading').allInnerTexts()).toEqual(['This link is incomplete']);
    expect(await page.getByRole('link').count()).toBe(0);
  },
);
