import type { PageRenderer } from '../../../src/platform/network';
import { PlatformError } from '../../../src/platform/platform-error';

/** Chromium stands in for Android's WebView. */
export const chromiumPageRenderer: PageRenderer = {
  async renderHtml({ url, readySelector, settleMs, timeoutMs }, signal) {
    const { launchChromium } = await import('../../chromium');
    const browser = await launchChromium();
    signal?.addEventListener('abort', () => void browser.close());
    try {
      const page = await browser.newPage();
      page.setDefaultTimeout(timeoutMs);
      await page.goto(url);
      await page.waitForSelector(`css=${readySelector}`, { state: 'attached' });
      await page.waitForTimeout(settleMs);
      return await page.content();
    } catch (error) {
      const { name, message } = error as Error;
      throw new PlatformError(
        name === 'TimeoutError' ? 'NETWORK_TIMEOUT' : 'CONNECTION_FAILED',
        message,
      );
    } finally {
      await browser.close();
    }
  },
};
