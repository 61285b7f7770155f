import type { Browser, Page } from 'playwright-core';
import { createAppPage, type AppOptions } from './app-page';
import { launchChromium } from '../../../dev/chromium';

let browser: Browser;
const pageErrors: Error[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const errorStacks = pageErrors.splice(0).map((error) => error.stack || error.message);
  await Promise.all(browser.contexts().map((context) => context.close()));
  pageErrors.length = 0;
  expect(errorStacks).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a fresh install. The page closes after the test, which fails if the page threw an error. */
export function openApp(options: AppOptions = {}): Promise<Page> {
  return createAppPage(browser, process.env.PREVIEW_URL!, pageErrors, options);
}
