import type { Page } from 'playwright-core';
import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import { captureApp, freezeApp, openPicker, tapPixel } from '../../browser/harness/pickers';
import { openStepForm } from '../../browser/harness/step-form';
import type { Scene } from '../scene';

const START_BUTTON = { x: 400, y: 900 };

const pressButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();

function createScene(name: string, actionType: string, prepare: Scene['prepare']): Scene {
  return {
    name: `screen-picker-${name}`,
    async prepare(page) {
      await openStepForm(page, [{ actionType, params: {} }]);
      await prepare(page);
    },
  };
}

async function selectStartButton(page: Page): Promise<void> {
  await captureApp(page, 'Clock');
  await tapPixel(page, 'picker-screenshot', START_BUTTON);
}

async function pickStartButton(page: Page): Promise<void> {
  await selectStartButton(page);
  await pressButton(page, 'Use this');
  await page.getByRole('img', { name: 'Picture of what was picked' }).waitFor();
}

export const scenes: Scene[] = [
  createScene('methods', 'tapElement', openPicker),
  createScene('no-backend', 'tapElement', async (page) => {
    await page.evaluate(() =>
      window.tapwren.platform.simulatedAccessibility.setState({ status: 'off' }),
    );
    await openPicker(page);
  }),
  createScene('countdown', 'tapPoint', async (page) => {
    await openPicker(page);
    await pressButton(page, 'Capture in 5 seconds');
  }),
  createScene('locked', 'tapText', async (page) => {
    await page.evaluate(() =>
      window.tapwren.platform.simulatedPhone.state.setState({ isLocked: true }),
    );
    await openPicker(page);
    await pressButton(page, 'Choose an app');
    await page.getByRole('radio', { name: 'Clock' }).click();
    await page.getByText('The phone was locked').waitFor();
  }),
  createScene('element', 'tapElement', async (page) => {
    await captureApp(page, 'Sign up');
    await tapPixel(page, 'picker-screenshot', { x: 400, y: 1550 });
  }),
  createScene('protected', 'tapElement', async (page) => {
    await page.evaluate(() => {
      window.tapwren.platform.simulatedPhone.screenshotSource = () =>
        Promise.reject(Object.assign(new Error(), { code: 'SECURE_WINDOW' }));
    });
    await openPicker(page);
    await pressButton(page, 'Choose an app');
    await page.getByRole('radio', { name: 'Sign up' }).click();
    await pressButton(page, 'Next element');
  }),
  createScene('image', 'tapImage', async (page) => {
    await selectStartButton(page);
    await pressButton(page, 'Zoom in');
  }),
  createScene('color', 'findColor', selectStartButton),
  createScene('image-form', 'tapImage', pickStartButton),
  createScene('color-form', 'findColor', async () => {}),
  createScene('element-form', 'tapElement', pickStartButton),
  createScene('point-form', 'tapPoint', pickStartButton),
  {
    ...createScene('overlay', 'tapElement', async (page) => {
      await freezeApp(page, 'com.example.clock');
      await tapPixel(page, 'phone-screen', START_BUTTON);
    }),
    viewport: WORKBENCH_VIEWPORT,
  },
];
