import { once } from 'node:events';
import WebSocket from 'ws';
import { PHONE_VIEWPORT, waitForApp, WORKBENCH_VIEWPORT } from './harness/app-page';
import { openApp } from './harness/open-app';

test('the app fills a phone-sized window', async () => {
  const page = await openApp();
  expect(await page.locator('#app').boundingBox()).toEqual({ x: 0, y: 0, ...PHONE_VIEWPORT });
});

test('a saved macro survives a reload', async () => {
  const page = await openApp();
  await page.evaluate(() => window.tapwren.saveMacro('Open clock', []));
  await page.reload();
  await waitForApp(page);
  const summaries = await page.evaluate(() =>
    window.tapwren.runtime.macroRepository.listSummaries(),
  );
  expect(summaries).toMatchObject([{ name: 'Open clock' }]);
});

test('the network panel takes the device offline', async () => {
  const page = await openApp({ viewport: WORKBENCH_VIEWPORT });
  await page.getByRole('checkbox', { name: 'Online', exact: true }).uncheck();
  expect(await page.evaluate(() => window.tapwren.environment.conditions.getState().isOnline)).toBe(
    false,
  );
});

test('the device panel locks the simulated phone with its PIN', async () => {
  const page = await openApp({ viewport: WORKBENCH_VIEWPORT });
  await page.locator('summary', { hasText: /^Device$/ }).click();
  await page.getByLabel('Lock screen PIN').fill('4821');
  await page.getByRole('checkbox', { name: 'Locked' }).check();
  await page.getByTestId('phone-screen').getByText('Enter your PIN').waitFor();
});

describe('the host bridge', () => {
  const getOrigin = () => new URL(process.env.PREVIEW_URL!).origin;
  const requestToken = (origin) =>
    fetch(`${getOrigin()}/host-bridge/token`, { method: 'POST', headers: { origin } });

  async function getConnectionError(token, origin) {
    const query = new URLSearchParams({ token, profileId: crypto.randomUUID() });
    const [error] = await once(
      new WebSocket(`${getOrigin()}/host-bridge?${query}`, { origin }),
      'error',
    );
    return error.message;
  }

  test("returns the host process's error for an unknown method", async () => {
    const page = await openApp();
    const result = page.evaluate(() => window.tapwren.environment.host.missing.readValue());
    await expect(result).rejects.toThrow('The host has no method missing.readValue.');
  });

  test('withholds its token from another origin', async () => {
    expect((await requestToken('http://127.0.0.1:1')).status).toBe(403);
  });

  test('refuses a connection with a wrong token', async () => {
    expect(await getConnectionError('wrong', getOrigin())).toContain('403');
  });

  test('refuses another origin that has the token', async () => {
    const token = await (await requestToken(getOrigin())).text();
    expect(await getConnectionError(token, 'http://127.0.0.1:1')).toContain('403');
  });
});
