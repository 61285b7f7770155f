import type { Page } from 'playwright-core';
import { findButton, openEditor } from '../../browser/editor-fixtures';
import {
  denyPermissions,
  moveClockToAlarm,
  openNewTriggerForm,
  openTriggers,
  saveTriggeredMacro,
  type TriggerOutline,
} from '../../browser/harness/triggers';
import type { Scene } from '../scene';

const SCHEDULE = {
  type: 'schedule',
  config: { days: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'] },
};
const LOCATION = {
  type: 'location',
  config: { placeName: 'Home', coordinates: { latitude: 52.52, longitude: 13.405 } },
};
const WEBHOOK = { type: 'webhook', config: { name: 'meter' }, lastFiredAt: '2027-01-10T19:04:00Z' };
const NOTIFICATION = {
  type: 'notification',
  config: { bodyText: 'Payment', cooldownSeconds: 60, onlyPower: 'charging' },
};

function defineFormScene(
  name: string,
  title: string,
  prepareForm?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name: `triggers-form-${name}`,
    async prepare(page) {
      await openTriggers(page);
      await openNewTriggerForm(page, title);
      await prepareForm?.(page);
    },
  };
}

async function openSection(page: Page, title: string): Promise<void> {
  const heading = page.getByRole('button', { name: title });
  await heading.click();
  await heading.evaluate((element) => element.scrollIntoView());
}

async function prepareHome(page: Page): Promise<void> {
  await denyPermissions(page, ['notificationAccess', 'unrestrictedBattery', 'exactAlarms']);
  const macros: [string, TriggerOutline[]][] = [
    ['Daily check-in', [SCHEDULE]],
    ['Bank to CSV', [NOTIFICATION]],
    ['Coming home', [LOCATION, WEBHOOK]],
  ];
  for (const [name, triggers] of macros) {
    await saveTriggeredMacro(page, name, triggers);
  }
}

const searchAddress = (query: string) => async (page: Page) => {
  await findButton(page, 'Find an address').click();
  await page.getByRole('textbox', { name: 'Address or place' }).fill(query);
  await findButton(page, 'Search').click();
};

export const scenes: Scene[] = [
  {
    name: 'triggers-list',
    async prepare(page) {
      await denyPermissions(page, ['location']);
      await openTriggers(page, [SCHEDULE, { ...LOCATION, enabled: false }, WEBHOOK]);
    },
  },
  { name: 'triggers-empty', prepare: (page) => openTriggers(page) },
  {
    name: 'triggers-invalid',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.runtime.settings.updateSettings({ areTriggersPaused: true }),
      );
      await openTriggers(page, [
        NOTIFICATION,
        { type: 'nfcTag', config: {}, enabled: false },
        { type: 'batteryLevel', config: { level: 400 }, enabled: false },
      ]);
    },
  },
  {
    name: 'triggers-picker',
    async prepare(page) {
      await openTriggers(page);
      await page.getByRole('button', { name: 'Add trigger' }).click();
    },
  },
  defineFormScene('schedule', 'Schedule'),
  defineFormScene('location', 'Location'),
  defineFormScene('conditions', 'Bluetooth device', (page) => openSection(page, 'Only if')),
  defineFormScene('sample', 'Notification', (page) => openSection(page, 'Event data')),
  defineFormScene('address', 'Location', searchAddress('Berlin')),
  defineFormScene('address-no-matches', 'Location', searchAddress('Atlantis')),
  defineFormScene('webhook', 'Webhook'),
  {
    name: 'triggers-form-lock',
    async prepare(page) {
      await openEditor(page, [{ actionType: 'tapText', params: { text: 'Check in' } }]);
      await findButton(page, 'Triggers').click();
      await openNewTriggerForm(page, 'Schedule');
    },
  },
  {
    name: 'triggers-deferred',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.platform.simulatedPhone.state.setState({ isLocked: true }),
      );
      await openTriggers(page, [{ type: 'schedule', config: { deferUntil: 'unlocked' } }]);
      await moveClockToAlarm(page);
      await page.getByText('1 run is waiting').waitFor();
    },
  },
  {
    name: 'triggers-health-fine',
    prepare: (page) => page.evaluate(() => window.tapwren.navigation.navigate('TriggerHealth')),
  },
  { name: 'triggers-home', prepare: prepareHome },
  {
    name: 'triggers-health',
    async prepare(page) {
      await prepareHome(page);
      await page.getByRole('button', { name: /^Not allowed/ }).click();
    },
  },
  {
    name: 'triggers-editor',
    async prepare(page) {
      await saveTriggeredMacro(page, 'Daily check-in', [SCHEDULE, WEBHOOK]);
      await page
        .getByRole('button', { name: /^Daily check-in/ })
        .first()
        .click();
    },
  },
];
