import { openApp } from './harness/open-app';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function openVariables() {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Variables' }).click();
  return page;
}

test('a table is built with controls and saved as a global', async () => {
  const page = await openVariables();
  await pressButton(page, 'New variable');
  await page.getByRole('textbox', { name: 'Name' }).fill('prices');
  await pressButton(page, /^Type/);
  await page.getByRole('radio', { name: /^Table/ }).click();
  await pressButton(page, 'Add column');
  await page.getByRole('dialog').getByRole('textbox').fill('item');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'item, row 1' }).fill('Tea');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /prices.*1 row, 1 column/ }).waitFor();
  expect(
    await page.evaluate(() => window.tapwren.runtime.globals.store.findValue('prices')),
  ).toEqual([{ item: 'Tea' }]);
});

test('deleting a variable lists the macros that use it', async () => {
  const page = await openVariables();
  await page.evaluate(async () => {
    window.tapwren.runtime.globals.store.setValue('total', 3);
    await window.tapwren.saveMacro('Daily sum', [
      { actionType: 'writeLog', params: { message: '{{total + 1}}' } },
    ]);
  });
  await pressButton(page, /^total/);
  await pressButton(page, 'Delete');
  await page.getByText('• Daily sum').waitFor();
  await pressButton(page, 'Delete');
  await page.getByRole('heading', { name: 'No variables yet' }).waitFor();
});

test('a saved secret opens with an empty value', async () => {
  const page = await openVariables();
  await pressButton(page, 'New secret');
  await page.getByRole('textbox', { name: 'Name' }).fill('pin');
  await page.getByLabel('Secret value', { exact: true }).fill('4711');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'pin', exact: true }).click();
  expect(await page.getByLabel('New value', { exact: true }).inputValue()).toBe('');
});
