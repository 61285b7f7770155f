import { findButton, openEditor } from './editor-fixtures';
import { openApp } from './harness/open-app';

const setBehavior = (page, behavior) =>
  page.evaluate(
    (value) => window.tapwren.platform.simulatedServices.setState({ behavior: value }),
    behavior,
  );

async function openConnector(page, name) {
  await page.getByRole('tab', { name: 'Integrations' }).click();
  await page.getByPlaceholder(/^Search \d+ services/).fill(name);
  await page.getByRole('button', { name }).first().click();
}

test('Telegram is connected from a step, sends its message, and takes the else block on 401', async () => {
  const page = await openApp();
  const setOutcome = { actionType: 'writeLog', params: { message: 'Not sent' } };
  await openEditor(page, [
    {
      actionType: 'telegram.sendMessage',
      params: { text: 'Check the meter' },
      blocks: { else: [setOutcome] },
    },
  ]);
  const runMacro = async () => {
    await page.evaluate(() => {
      window.runEnd = new Promise((resolve) =>
        window.tapwren.runtime.runs.subscribeToRunEnd(resolve),
      );
    });
    await findButton(page, 'Run').click();
    return page.evaluate(async () =>
      (await window.runEnd).log.entries.map(({ message }) => message).join('\n'),
    );
  };

  await page.getByRole('button', { name: /^Step 1:.*Connect Telegram first/ }).click();
  await findButton(page, 'Connect Telegram').click();
  await page.getByLabel('Bot token', { exact: true }).fill('123456:test-token');
  await page.getByLabel(/^Chat ID \(optional/).fill('42');
  await findButton(page, 'Connect').click();
  await findButton(page, 'Test connection').waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Close').click();

  expect(await runMacro()).not.toContain('Not sent');
  const request = await page.evaluate(() =>
    window.tapwren.platform.simulatedServices.getState().requests.at(-1),
  );
  expect(request.url).toBe('https://api.telegram.org/bot123456:test-token/sendMessage');
  expect(JSON.parse(request.body)).toMatchObject({ chat_id: '42', text: 'Check the meter' });

  await setBehavior(page, 'unauthorized');
  await page.evaluate(() => {
    const { navigation } = window.tapwren;
    return navigation.getCurrentRoute().name !== 'Editor' && navigation.goBack();
  });
  expect(await runMacro()).toMatch(/did not accept the credentials[^]*Not sent/);
});

test('an OAuth service is signed in to, and disconnecting it names its macros', async () => {
  const page = await openApp();
  await page.evaluate(() =>
    window.tapwren.saveMacro('Chat check', [
      { actionType: 'microsoftTeams.listChats', params: {} },
    ]),
  );
  await openConnector(page, 'Microsoft Teams');
  await page.getByRole('textbox', { name: 'Client ID' }).fill('test-client');
  await findButton(page, 'Sign in').click();
  await findButton(page, 'Allow').click();
  await findButton(page, 'Disconnect').click();
  await page.getByText('• Chat check').waitFor();
  await findButton(page, 'Disconnect').last().click();
  await page.getByText('Microsoft Teams is disconnected').waitFor();
  expect(await page.evaluate(() => window.tapwren.platform.keystore.listAliases())).toEqual([]);
});
