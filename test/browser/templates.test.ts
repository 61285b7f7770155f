import { findStep, openEditor } from './editor-fixtures';
import { openApp } from './harness/open-app';

test('a template found by search becomes a macro with the entered values', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByLabel('Search templates').fill('wake');
  await page.getByRole('button', { name: /Wake a computer/ }).click();
  await page.getByRole('button', { name: 'Create macro' }).click();
  await page.getByText(/^Check .*MAC address/).waitFor();
  await page.getByRole('textbox', { name: 'MAC address' }).fill('00:00:5E:00:53:01');
  await page.getByRole('button', { name: 'Create macro' }).click();
  await page.getByRole('tab', { name: 'Canvas' }).waitFor();
  expect(await findStep(page, 1).textContent()).toContain('00:00:5E:00:53:01');
});

test('testing a script marks its failing line', async () => {
  const page = await openApp();
  await openEditor(page, [{ actionType: 'runJavaScript', params: { code: 'let a;\na.b;' } }]);
  await findStep(page, 1).click();
  await page.getByRole('button', { name: 'Test this step' }).click();
  await page.getByText(/^Line 2: TypeError/).waitFor();
  await page.keyboard.press('Escape');
  expect((await page.getByTestId('error-line').textContent()).trim()).toBe('2');
});
