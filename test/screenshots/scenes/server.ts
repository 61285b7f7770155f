import type { Page } from 'playwright-core';
import {
  enableServer,
  enterPin,
  exposeMacro,
  openServerScreen,
} from '../../browser/harness/server';
import type { Scene } from '../scene';

const PC_VIEWPORT = { width: 900, height: 720 };

async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

function pairTablet(page: Page): Promise<void> {
  return page.evaluate(() =>
    window.tapwren.runtime.server.devices.addPairedDevice({
      id: 'kitchen-tablet',
      name: 'Kitchen tablet',
    }),
  );
}

/** Shows the server on a LAN address after a few requests. No socket is opened. */
async function showRunningServer(page: Page): Promise<void> {
  await exposeMacro(page, 'Daily check-in', []);
  await pairTablet(page);
  await page.evaluate(async () => {
    const { platform, runtime } = window.tapwren;
    const { localServer } = runtime.server;
    const handlers: Parameters<typeof platform.httpServer.startServer>[1][] = [];
    platform.localNetwork.findAddress = async () => '192.168.1.24';
    platform.httpServer.startServer = async (_options, handleRequest) =>
      handlers.push(handleRequest);
    await localServer.updateConfig({ isEnabled: true });
    for (const [clientAddress, pin] of [
      ['192.168.1.31', 'x'],
      ['192.168.1.31', 'x'],
      ['192.168.1.10', await localServer.getPin()],
    ] as const) {
      const headers = { host: '192.168.1.24:8765', 'x-tapwren-pin': pin };
      await handlers[0]!({
        method: 'POST',
        target: '/api/macros/Daily check-in/run?wait=5',
        headers,
        body: '',
        clientAddress,
      });
    }
  });
  await openServerScreen(page);
}

async function showReceivedItems(page: Page): Promise<void> {
  await pairTablet(page);
  await openServerScreen(page);
  await page.getByText('Searching').waitFor();
  await page.evaluate(async () => {
    const {
      platform: { simulatedLan },
      runtime,
    } = window.tapwren;
    runtime.globals.store.setValue('guests', []);
    await Promise.all([
      simulatedLan.sendItem('macro', 'Evening routine', '{}'),
      simulatedLan.sendItem(
        'variable',
        'guests',
        '[{"name":"Anna","seats":2},{"name":"Marek","seats":1}]',
      ),
      simulatedLan.sendItem('file', 'Menu.pdf', 'a'.repeat(48_000)),
    ]);
    simulatedLan.state.setState({ peerBehavior: 'disconnect' });
    await simulatedLan.sendItem('file', 'Scan.png', 'a');
    simulatedLan.state.setState({ peerBehavior: 'stall' });
    void simulatedLan.sendItem(
      'file',
      'Holiday video from the lake, final version.mp4',
      'a'.repeat(9_000_000),
    );
  });
  await page.getByText(/5\.\d MB of/).waitFor();
}

async function showPairing(
  page: Page,
  peerBehavior: 'accept' | 'refuse' | 'stall',
  resultText: string,
): Promise<void> {
  await page.evaluate((state) => window.tapwren.platform.simulatedLan.state.setState(state), {
    peerBehavior,
  });
  await openServerScreen(page);
  await clickButtons(page, 'Pair with Work phone', 'Codes match');
  await page.getByText(resultText).waitFor();
}

/** The app must keep running to serve its page, so the scene shows a picture of a second tab. */
async function showPcPage(
  page: Page,
  preparePage: (pcPage: Page) => Promise<unknown>,
): Promise<void> {
  const pcPage = await page
    .context()
    .browser()!
    .newPage({ viewport: PC_VIEWPORT, deviceScaleFactor: 2 });
  await pcPage.goto(await enableServer(page));
  await preparePage(pcPage);
  await pcPage.waitForFunction(() => [...document.images].every((image) => image.complete));
  const sources: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await pcPage.emulateMedia({ colorScheme });
    const data = (await pcPage.screenshot()).toString('base64');
    sources.push(
      `<source media="(prefers-color-scheme: ${colorScheme})" srcset="data:image/png;base64,${data}">`,
    );
  }
  await pcPage.close();
  await page.setContent(
    `<body style="margin: 0"><picture>${sources.join('')}<img width="100%"></picture>`,
  );
}

export const scenes: Scene[] = [
  {
    name: 'server-off',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.platform.simulatedLan.state.setState({ devices: [] }),
      );
      await openServerScreen(page);
    },
  },
  { name: 'server-on', prepare: showRunningServer },
  {
    name: 'server-no-wifi',
    async prepare(page) {
      await pairTablet(page);
      await page.evaluate(() =>
        window.tapwren.platform.simulatedDevice.state.setState({ ssid: null }),
      );
      await enableServer(page);
      await openServerScreen(page);
    },
  },
  {
    name: 'server-port-busy',
    async prepare(page) {
      await page.evaluate(() => {
        window.tapwren.platform.httpServer.startServer = () =>
          Promise.reject({ code: 'PORT_IN_USE' });
      });
      await openServerScreen(page);
      await page.getByRole('switch', { name: 'Local server' }).click();
    },
  },
  {
    name: 'server-no-macros',
    prepare: (page) => enableServer(page).then(() => openServerScreen(page)),
  },
  {
    name: 'server-qr-code',
    prepare: (page) => showRunningServer(page).then(() => clickButtons(page, 'Show the QR code')),
  },
  {
    name: 'server-pin-error',
    prepare: (page) => openServerScreen(page).then(() => clickButtons(page, /^Access PIN/, 'Save')),
  },
  {
    name: 'server-send',
    prepare: (page) =>
      showRunningServer(page).then(() => clickButtons(page, 'Send to Kitchen tablet')),
  },
  {
    name: 'server-pairing-code',
    async prepare(page) {
      await openServerScreen(page);
      await clickButtons(page, 'Pair with Work phone');
      await page.getByText('482 916').waitFor();
    },
  },
  { name: 'server-pairing-waiting', prepare: (page) => showPairing(page, 'stall', 'Now confirm') },
  { name: 'server-pairing-done', prepare: (page) => showPairing(page, 'accept', 'You can now') },
  {
    name: 'server-pairing-declined',
    prepare: (page) => showPairing(page, 'refuse', 'Nothing was paired'),
  },
  { name: 'server-transfers', prepare: showReceivedItems },
  {
    name: 'server-variable',
    prepare: (page) => showReceivedItems(page).then(() => clickButtons(page, 'Review guests')),
  },
  {
    name: 'server-page-pin',
    viewport: PC_VIEWPORT,
    prepare: (page) =>
      showPcPage(page, (pcPage) =>
        enterPin(pcPage, '000000').then(() => pcPage.getByText('wrong').waitFor()),
      ),
  },
  {
    name: 'server-page-empty',
    viewport: PC_VIEWPORT,
    prepare: (page) =>
      showPcPage(page, (pcPage) =>
        enterPin(pcPage).then(() => pcPage.getByText('No macros').waitFor()),
      ),
  },
  {
    name: 'server-page-macros',
    viewport: PC_VIEWPORT,
    async prepare(page) {
      await exposeMacro(page, 'Battery report', [
        { actionType: 'returnValue', params: { value: { level: 82, isCharging: false } } },
      ]);
      await exposeMacro(page, 'Doorbell', [], 'doorbell');
      await exposeMacro(page, 'Send a message', [
        { actionType: 'returnValue', params: { value: '{{text}}' } },
      ]);
      await exposeMacro(page, 'Tea timer', [
        { actionType: 'waitForDuration', params: { durationSeconds: 180 } },
      ]);
      await showPcPage(page, async (pcPage) => {
        await enterPin(pcPage);
        for (const name of ['Battery report', 'Send a message', 'Tea timer']) {
          await pcPage
            .getByRole('listitem')
            .filter({ hasText: name })
            .getByRole('button', { name: 'Run' })
            .click();
        }
        await pcPage.getByRole('button', { name: 'Add input' }).nth(1).click();
        await pcPage.getByText('Failed').waitFor();
        await pcPage.getByText('3 min').waitFor();
      });
    },
  },
];
