import type { Browser, Page } from 'playwright-core';

/** With a cold cache, Metro takes minutes to build the first bundle on a slow machine. */
const NAVIGATION_TIMEOUT_MS = 300_000;
const SAFE_AREA_INSETS = { top: 24, bottom: 20 };

/** Returns a blank page with a phone's size and safe area, and its own empty storage. */
export async function createPhonePage(
  browser: Browser,
  viewport = { width: 390, height: 844 },
): Promise<Page> {
  const context = await browser.newContext({ viewport, deviceScaleFactor: 2, locale: 'en-GB' });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}
