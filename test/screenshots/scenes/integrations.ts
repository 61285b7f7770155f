import type { Page } from 'playwright-core';
import { findButton, openEditor } from '../../browser/editor-fixtures';
import type { Scene } from '../scene';

async function addConnections(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { runtime, saveMacro } = window.tapwren;
    const { connections } = runtime.integrations;
    const connection = { credentials: { token: 'test-only' } };
    await connections.saveConnection('telegram', connection, 'wren_home_bot');
    await connections.saveConnection('slack', connection, 'Orchard Lane Studio');
    await connections.saveStatus('slack', connection, 'expired');
    for (const name of ['Log meter reading', 'Forward bank alerts']) {
      await saveMacro(name, [{ actionType: 'telegram.sendMessage', params: { text: 'Done' } }]);
    }
  });
}

function openConnector(page: Page, connectorId: string): Promise<void> {
  return page.evaluate(
    (id) => window.tapwren.navigation.navigate('Connector', { connectorId: id }),
    connectorId,
  );
}

/** Opens a service that addConnections has connected, and presses a button on its screen. */
const openConnection = (connectorId: string, buttonName?: string) => async (page: Page) => {
  await addConnections(page);
  await openConnector(page, connectorId);
  if (buttonName) {
    await findButton(page, buttonName).click();
  }
};

export const scenes: Scene[] = [
  {
    name: 'integrations-list',
    async prepare(page) {
      await addConnections(page);
      await page.getByRole('tab', { name: 'Integrations' }).click();
    },
  },
  {
    name: 'integrations-no-matches',
    async prepare(page) {
      await page.getByRole('tab', { name: 'Integrations' }).click();
      await findButton(page, 'Messengers').click();
      await page.getByRole('searchbox').fill('Notion');
    },
  },
  {
    name: 'integrations-refused',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.platform.simulatedServices.setState({ behavior: 'unauthorized' }),
      );
      await openConnector(page, 'telegram');
      await page.getByLabel('Bot token', { exact: true }).fill('test-only');
      await findButton(page, 'Connect').click();
      await page.getByText(/did not accept/).waitFor();
    },
  },
  { name: 'integrations-oauth', prepare: (page) => openConnector(page, 'microsoftTeams') },
  {
    name: 'integrations-service-account',
    async prepare(page) {
      await openConnector(page, 'googleSheets');
      await page.getByText('Service account', { exact: true }).click();
    },
  },
  {
    name: 'integrations-connected',
    async prepare(page) {
      await openConnection('telegram', 'Test connection')(page);
      await page.getByText(/The connection works/).waitFor();
    },
  },
  { name: 'integrations-expired', prepare: openConnection('slack') },
  { name: 'integrations-disconnect', prepare: openConnection('telegram', 'Disconnect') },
  {
    name: 'integrations-steps',
    async prepare(page) {
      await openEditor(page, [
        { actionType: 'telegram.sendMessage', params: { text: 'Check the meter' } },
        { actionType: 'googleSheets.addRow', params: { values: ['Meter', 412] } },
      ]);
    },
  },
];
