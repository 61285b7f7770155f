import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function connectEveryBackend(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { platform, runtime } = window.tapwren;
    platform.simulatedShell.conditions.setState({ isUsbPortOpen: true, rootAnswer: 'granted' });
    platform.simulatedAccessibility.setState({ status: 'bound' });
    await runtime.shell.adb.setUpTransport('usb');
    await runtime.shell.root.grantAccess();
  });
}

const setupScenes: Scene[] = [
  { name: 'setup-first' },
  { name: 'setup-disclosure', prepare: (page) => clickButton(page, 'Grant Accessibility') },
  {
    name: 'setup-restricted',
    async prepare(page) {
      await page.evaluate(() =>
        window.tapwren.environment.conditions.setState({ permissionAnswer: 'denied' }),
      );
      for (const name of ['Grant Accessibility', 'Agree', 'Fix it']) {
        await clickButton(page, name);
      }
    },
  },
  {
    name: 'setup-problems',
    async prepare(page) {
      await connectEveryBackend(page);
      await page.evaluate(async () => {
        const { platform, runtime } = window.tapwren;
        platform.simulatedShell.conditions.setState({ isUsbPortOpen: false, rootAnswer: 'denied' });
        platform.simulatedAccessibility.setState({ status: 'unbound' });
        await runtime.shell.root.grantAccess();
      });
    },
  },
  { name: 'setup-adb-wifi', prepare: (page) => clickButton(page, 'Pair') },
  {
    name: 'setup-adb-usb-error',
    async prepare(page) {
      await clickButton(page, 'Pair');
      await page.getByText('USB', { exact: true }).click();
      await clickButton(page, 'Connect');
    },
  },
  {
    name: 'setup-adb-connected',
    async prepare(page) {
      await connectEveryBackend(page);
      await clickButton(page, 'Manage connection');
    },
  },
];

export const scenes: Scene[] = [
  ...setupScenes.map((scene) => ({ ...scene, skipSetup: false })),
  {
    name: 'setup-backend-order',
    async prepare(page) {
      await connectEveryBackend(page);
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Screen control/ }).click();
    },
  },
  {
    name: 'setup-from-settings',
    async prepare(page) {
      await connectEveryBackend(page);
      await page.evaluate(() => window.tapwren.navigation.navigate('Setup'));
    },
  },
];
