import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

const openTab = (page: Page) => page.getByRole('tab', { name: 'Variables' }).click();

async function openFilledTab(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { runtime, saveMacro } = window.tapwren;
    const { store } = runtime.globals;
    store.setValue('lastReading', 48190);
    store.setValue('homeAddress', '12 Orchard Lane, Little Wrenbury, WR4 7TP');
    store.setValue('isOnHoliday', false);
    store.setValue('shopping', ['Milk', 'Bread', 'Coffee']);
    store.setValue('expenses', [
      { shop: 'Bakery', amount: 4.2 },
      { shop: 'Fuel', amount: 61 },
    ]);
    store.setValue('car', { plate: 'WR27 TAP', isElectric: true, tyres: [2.4, 2.3] });
    await runtime.secrets.setSecret('bankPin', 'test-only');
    for (const name of ['Log meter reading', 'Weekly energy report']) {
      await saveMacro(name, [{ actionType: 'writeLog', params: { message: '{{lastReading}}' } }]);
    }
  });
  await openTab(page);
}

const openEntry = (name: string) => async (page: Page) => {
  await openFilledTab(page);
  await page.getByRole('button', { name }).click();
};

async function openPermissions(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { environment, navigation } = window.tapwren;
    environment.conditions.setState({
      defaultPermissionStatus: 'denied',
      permissionStatuses: { notifications: 'granted', microphone: 'blocked' },
    });
    navigation.navigate('Permissions');
  });
}

export const scenes: Scene[] = [
  { name: 'variables-empty', prepare: openTab },
  { name: 'variables-list', prepare: openFilledTab },
  {
    name: 'variables-no-matches',
    prepare: (page) =>
      openFilledTab(page).then(() => page.getByLabel('Search variables').fill('taxi')),
  },
  { name: 'variables-new', prepare: openEntry('New variable') },
  { name: 'variables-edit-list', prepare: openEntry('shopping') },
  { name: 'variables-edit-table', prepare: openEntry('expenses') },
  { name: 'variables-edit-json', prepare: openEntry('car') },
  { name: 'variables-secret', prepare: openEntry('New secret') },
  {
    name: 'variables-delete',
    async prepare(page) {
      await openEntry('lastReading')(page);
      await page.getByRole('button', { name: 'Delete' }).click();
    },
  },
  { name: 'permissions-overview', prepare: openPermissions },
  {
    name: 'permissions-reason',
    async prepare(page) {
      await openPermissions(page);
      await page.getByRole('button', { name: 'Allow Camera' }).click();
    },
  },
];
