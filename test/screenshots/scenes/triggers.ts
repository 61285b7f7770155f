import type { Page } from 'playwright-core';
import {
  denyPermissions,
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
