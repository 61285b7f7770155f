import { openApp } from './harness/open-app';
import { dragByTouch } from './harness/touch';
import { waitForApp } from './harness/app-page';

const getBackendOrder = (page) =>
  page.evaluate(() => window.tapwren.runtime.settings.getState().backendOrder);

test('Skip leads to Home, and Setup does not return after a restart', async () => {
  const page = await openApp({ skipSetup: false });
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('tab', { name: 'Macros' }).waitFor();
  await page.reload();
  await waitForApp(page);
  await page.getByRole('tab', { name: 'Macros' }).waitFor();
});

test('accessibility is granted only after the user agrees to the disclosure', async () => {
  const page = await openApp({ skipSetup: false });
  const grantButton = page.getByRole('button', { name: 'Grant Accessibility' });
  await grantButton.click();
  await page.getByRole('button', { name: 'No thanks' }).click();
  await grantButton.click();
  await page.getByRole('button', { name: 'Agree' }).click();
  await page.getByText('Ready').waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Macros' }).waitFor();
});

test('ADB pairs over Wi-Fi after a mistyped code', async () => {
  const page = await openApp({ skipSetup: false });
  await page.getByRole('button', { name: 'Pair' }).click();
  await page.getByRole('button', { name: 'Start pairing' }).click();
  const codeField = page.getByRole('textbox', { name: 'Pairing code' });
  await codeField.fill('111111');
  await codeField.press('Enter');
  await page.getByText('That code wasn’t accepted').waitFor();
  await codeField.fill('482915');
  await codeField.press('Enter');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Manage connection' }).waitFor();
});

test('dragging a backend in Settings changes the order', async () => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Screen control/ }).click();
  const rootHandle = page.getByTestId('backend-handle-root');
  await rootHandle.scrollIntoViewIfNeeded();
  await dragByTouch(page, rootHandle, page.getByTestId('backend-handle-accessibility'));
  await page.waitForFunction(
    () => window.tapwren.runtime.settings.getState().backendOrder[0] === 'root',
  );
  expect(await getBackendOrder(page)).toEqual(['root', 'accessibility', 'adb']);
});
