import { findButton } from './editor-fixtures';
import { WORKBENCH_VIEWPORT } from './harness/app-page';
import { openApp } from './harness/open-app';
import {
  captureApp,
  freezeApp,
  locatePixel,
  openPicker,
  switchToAdb,
  tapPixel,
} from './harness/pickers';
import { openStepForm } from './harness/step-form';
import { dragByTouch, spreadFingers } from './harness/touch';

async function openForm(actionType, options = {}) {
  const page = await openApp(options);
  await openStepForm(page, [{ actionType }]);
  return page;
}

const readNumber = async (page, name) =>
  Number(await page.getByRole('textbox', { name }).inputValue());

describe('with accessibility', () => {
  test('the parent of a tapped label is picked on the overlay, and the step taps it', async () => {
    const page = await openForm('tapElement', { viewport: WORKBENCH_VIEWPORT });
    await freezeApp(page, 'com.example.orders');
    await tapPixel(page, 'phone-screen', { x: 150, y: 590 });
    await findButton(page, 'Parent').click();
    await findButton(page, 'Use this').click();
    await page.getByText('Button “Order 2”').waitFor();
    await page.getByRole('img', { name: 'Picture of what was picked' }).waitFor();
    await findButton(page, 'Done').click();
    await findButton(page, 'Run').click();
    await page.getByText('Archive the order for Coffee beans?').waitFor();
  });

  test('a point from the overlay is fine-tuned by one pixel on the screenshot', async () => {
    const page = await openForm('tapPoint', { viewport: WORKBENCH_VIEWPORT });
    await freezeApp(page, 'com.example.clock');
    await tapPixel(page, 'phone-screen', { x: 540, y: 900 });
    const [, x] = /(\d+),/.exec(await page.getByText(/^Point at/).innerText());
    await findButton(page, 'Fine-tune').click();
    await findButton(page, 'Move right').click();
    await findButton(page, 'Use this').click();
    await page.getByRole('img', { name: 'Picture of what was picked' }).waitFor();
    expect(await readNumber(page, 'From the left')).toBe(Number(x) + 1);
  });
});

describe('with ADB', () => {
  test('an element is picked on the screenshot after a pinch', async () => {
    const page = await openForm('tapElement');
    await switchToAdb(page);
    await captureApp(page, 'Clock');
    await spreadFingers(page, await locatePixel(page, 'picker-screenshot', { x: 540, y: 900 }));
    await page.getByRole('button', { name: 'Zoom out', disabled: false }).waitFor();
    await tapPixel(page, 'picker-screenshot', { x: 540, y: 900 });
    await findButton(page, 'Use this').click();
    await page.getByText('Clock · Found by id, then by text').waitFor();
  });

  test('an image is cut out by a drag, and the step finds it', async () => {
    const page = await openForm('tapImage');
    await switchToAdb(page);
    await captureApp(page, 'Clock');
    await dragByTouch(
      page,
      await locatePixel(page, 'picker-screenshot', { x: 280, y: 820 }),
      await locatePixel(page, 'picker-screenshot', { x: 800, y: 1010 }),
    );
    await findButton(page, 'Use this').click();
    await page.getByText(/pixels, saved in this step/).waitFor();
    await findButton(page, 'Done').click();
    await findButton(page, 'Run').click();
    await page.waitForFunction(
      () => window.tapwren.platform.simulatedPhone.state.getState().values.isTimerRunning,
    );
  });
});

test('without a backend the picker leads to Setup', async () => {
  const page = await openForm('tapText');
  await page.evaluate(() =>
    window.tapwren.platform.simulatedAccessibility.setState({ status: 'off' }),
  );
  await openPicker(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Open Setup' }).click();
  await page
    .getByRole('button', { name: /^Grant/ })
    .first()
    .waitFor();
});
