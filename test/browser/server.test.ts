import { openApp } from './harness/open-app';
import { enableServer, enterPin, exposeMacro, openServerScreen } from './harness/server';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

describe('the page for a PC', () => {
  async function openPcPage(name, step) {
    const phone = await openApp();
    await exposeMacro(phone, name, [step]);
    const url = await enableServer(phone);
    const page = await phone.context().browser().newPage();
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.goto(url);
    return {
      page,
      listOutsideUrls: () => requestedUrls.filter((requestedUrl) => !requestedUrl.startsWith(url)),
    };
  }

  test('runs a macro and shows its name and result as text, with no outside asset', async () => {
    const markup = '<img src=x onerror=alert(1)>';
    const { page, listOutsideUrls } = await openPcPage(markup, {
      actionType: 'returnValue',
      params: { value: 'Hello, {{name}}' },
    });
    await enterPin(page);
    await page.getByRole('heading', { name: markup }).waitFor();
    await clickButton(page, 'Add input');
    await page.getByLabel('Variable name').fill('name');
    await page.getByLabel('Value').fill('<b>Anna</b>');
    await clickButton(page, 'Run');
    await page.getByText('Hello, <b>Anna</b>').waitFor();
    expect(listOutsideUrls()).toEqual([]);
  });

  test('stops a run after a retry of the PIN', async () => {
    const { page } = await openPcPage('Timer', {
      actionType: 'waitForDuration',
      params: { durationSeconds: 600 },
    });
    await enterPin(page, '000000');
    await page.getByText('That PIN is wrong').waitFor();
    await enterPin(page);
    await clickButton(page, 'Run');
    await clickButton(page, 'Stop');
    await page.getByText('Stopped', { exact: true }).waitFor();
  });
});

describe('nearby devices', () => {
  async function openPairedApp() {
    const page = await openApp();
    await openServerScreen(page);
    for (const name of ['Pair with Kitchen tablet', 'Codes match', 'Done']) {
      await clickButton(page, name);
    }
    return page;
  }

  test('a macro is sent to a paired device', async () => {
    const page = await openPairedApp();
    await page.evaluate(() => window.tapwren.saveMacro('Greet', []));
    await clickButton(page, 'Send to Kitchen tablet');
    await clickButton(page, 'Send a macro');
    await page.getByRole('radio', { name: 'Greet' }).click();
    await page.getByText('Sent to Kitchen tablet').waitFor();
  });

  test('a received macro goes through the import review', async () => {
    const page = await openPairedApp();
    const text = JSON.stringify({
      schemaVersion: 1,
      macros: [{ name: 'Greet', graph: { steps: [] } }],
    });
    await page.evaluate(
      (fileText) => window.tapwren.platform.simulatedLan.sendItem('macro', 'Greet', fileText),
      text,
    );
    await clickButton(page, 'Review Greet');
    await page.getByRole('button', { name: /^Import/ }).click();
    await page.getByText('Macro from Kitchen tablet').waitFor({ state: 'detached' });
    const macros = await page.evaluate(() =>
      window.tapwren.runtime.macroRepository.listSummaries(),
    );
    expect(macros).toMatchObject([{ name: 'Greet', enabled: false }]);
  });
});
