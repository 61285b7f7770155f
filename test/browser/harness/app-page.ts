import type { Browser, Page } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Wide enough for the app, the simulated phone and the control panels. */
export const WORKBENCH_VIEWPORT = { width: 1280, height: 900 };

export interface AppOptions {
  colorScheme?: 'dark' | 'light';
  viewport?: { width: number; height: number };
  /** Starts on the Macros tab instead of Setup. Defaults to true. */
  skipSetup?: boolean;
  /** Makes the app fill a wide viewport, as on a tablet. */
  isAppOnly?: boolean;
  /** The path of a `tapwren://` link, such as `macro/ID`. */
  path?: string;
  deviceScaleFactor?: number;
  /** The font scale that the app reads. It does not enlarge the text. */
  fontScale?: number;
}

/** Waits until the preview has started the app, for example after `page.reload()`. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => window.tapwren, undefined, { timeout: 45_000 });
}

/** Opens a fresh install in a new browser profile. Uncaught errors are appended to pageErrors. */
export async function createAppPage(
  browser: Browser,
  previewUrl: string,
  pageErrors: Error[],
  {
    colorScheme = 'dark',
    viewport = PHONE_VIEWPORT,
    skipSetup = true,
    isAppOnly = false,
    path = '',
    deviceScaleFactor = 1,
    fontScale = 1,
  }: AppOptions,
): Promise<Page> {
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor,
    hasTouch: true,
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => pageErrors.push(error));
  // tsx wraps named functions in __name calls, which page.evaluate carries into the page.
  await page.addInitScript('globalThis.__name = (value) => value');

  const url = new URL(path, previewUrl);
  url.searchParams.set('skipSetup', String(skipSetup));
  url.searchParams.set('appOnly', String(isAppOnly));
  url.searchParams.set('fontScale', String(fontScale));
  const startupFailure = new Promise((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([
    page.goto(url.href, { timeout: 45_000 }).then(() => waitForApp(page)),
    startupFailure,
  ]);
  return page;
}
