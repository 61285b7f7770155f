import { readFileSync } from 'node:fs';
import {
  chooseMacroCommand,
  openDocument,
  openRunDetail,
  runSavedMacro,
  saveSampleMacros,
} from './harness/library';
import { openApp } from './harness/open-app';

async function openAppWithSamples() {
  const page = await openApp();
  await saveSampleMacros(page);
  return page;
}

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

test('acceptance check 1: a fresh install offers Create, Import and the Assistant', async () => {
  const page = await openApp();
  await getButton(page, 'Create your first macro').waitFor();
  expect(await getButton(page, 'Import').isVisible()).toBe(true);
  expect(await getButton(page, 'Assistant').isVisible()).toBe(true);
});

test('acceptance check 9: an exported macro holds no key and is restored after deletion', async () => {
  const page = await openApp();
  await page.evaluate(() =>
    window.tapwren.saveMacro('Alarm 07:30', [
      { actionType: 'setVariable', params: { variableName: 'apiKey', value: 'hunter2' } },
      { actionType: 'writeLog', params: { message: 'Good morning' } },
    ]),
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseMacroCommand(page, 'Alarm 07:30', 'Export'),
  ]);
  const filePath = await download.path();
  expect(download.suggestedFilename()).toBe('Alarm 07-30.automator.json');
  expect(readFileSync(filePath, 'utf8')).not.toContain('hunter2');

  await chooseMacroCommand(page, 'Alarm 07:30', 'Delete');
  await page.getByText('Delete “Alarm 07:30”?').waitFor();
  await getButton(page, 'Delete').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import').click(),
  ]);
  await fileChooser.setFiles(filePath);
  await getButton(page, 'Import macro').click();

  expect(await getButton(page, /Alarm 07:30/).textContent()).toContain('2 steps');
  expect(await page.getByRole('switch', { name: 'Turn on Alarm 07:30' }).isChecked()).toBe(false);
});

test('a damaged file opened from another app is refused with the reason', async () => {
  const page = await openApp();
  await openDocument(page, '{"schemaVersion": 1, "macros": [');
  expect(await page.getByText(/cut off/).textContent()).toContain('Nothing was changed.');
});

test('search narrows the macro list', async () => {
  const page = await openAppWithSamples();
  await page.getByLabel('Search macros').fill('TIMER tea');
  await getButton(page, /Add up expenses/).waitFor({ state: 'detached' });
  expect(await page.getByRole('switch').count()).toBe(1);
});

test('the running banner stops a macro that the menu started', async () => {
  const page = await openAppWithSamples();
  await chooseMacroCommand(page, 'Tea timer', 'Run');
  await page.getByText(/Step 2 of 3/).waitFor();
  await getButton(page, 'Stop').click();
  expect(await getButton(page, /Stopped/).textContent()).toContain('Tea timer');
});

test('the detail of a running macro follows it to its end', async () => {
  const page = await openAppWithSamples();
  await page.evaluate(() =>
    window.tapwren.runtime.library.startMacro('Tea timer').then(() => undefined),
  );
  await getButton(page, /Running Tea timer/).click();
  await getButton(page, /Sencha/).waitFor();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Run again').waitFor();
});

test('the status filter leaves the failed run', async () => {
  const page = await openAppWithSamples();
  await runSavedMacro(page, 'Add up expenses');
  await runSavedMacro(page, 'Count a glass of water');
  await page.getByRole('tab', { name: 'Logs' }).click();
  await getButton(page, 'Any status').click();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await getButton(page, /Count a glass of water/).waitFor({ state: 'detached' });
  expect(await getButton(page, /Add up expenses/).textContent()).toContain('is not a number');
});

test('the log loads another page at its end', async () => {
  const page = await openAppWithSamples();
  await runSavedMacro(page, 'Add up expenses');
  for (let index = 0; index < 55; index++) {
    await runSavedMacro(page, 'Count a glass of water');
  }
  await page.getByRole('tab', { name: 'Logs' }).click();
  await getButton(page, /Count a glass of water.*Manual/)
    .first()
    .hover();
  while (!(await getButton(page, /Add up expenses/).isVisible())) {
    await page.mouse.wheel(0, 800);
    await page.waitForTimeout(100);
  }
  expect(await getButton(page, /Add up expenses/).textContent()).toContain('Failed');
});

test('the jump brings the failed step into view', async () => {
  const page = await openApp();
  const outlines = [
    ...Array(60).fill({ actionType: 'writeLog', params: { message: 'Working' } }),
    { actionType: 'throwError', params: { message: 'Out of paper' } },
  ];
  await page.evaluate((steps) => window.tapwren.saveMacro('Print', steps), outlines);
  await openRunDetail(page, await runSavedMacro(page, 'Print'));
  await getButton(page, 'Jump to failed step').click();
  // The list recycles its rows while it scrolls, so the row is looked up on each poll.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=button]')].some(
      (row) =>
        row.textContent.includes('Out of paper') &&
        row.getBoundingClientRect().bottom <= window.innerHeight,
    ),
  );
});

test('a failed loop resumes at the failed item', async () => {
  const page = await openAppWithSamples();
  await openRunDetail(page, await runSavedMacro(page, 'Add up expenses'));
  await getButton(page, 'Resume at item 8').click();
  await getButton(page, 'Resume').click();
  await page.getByText('Resumed at item 8').waitFor();
  expect(await getButton(page, /Iteration 1/).count()).toBe(0);
});

test('a shorter log retention is saved only after a confirmation', async () => {
  const page = await openApp();
  const getDayCount = () =>
    page.evaluate(() => window.tapwren.runtime.settings.getState().logRetentionDays);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Log history/).click();
  await page.getByRole('textbox', { name: 'Keep runs for' }).fill('3');
  await getButton(page, 'Save').click();
  expect(await getDayCount()).toBe(14);
  await getButton(page, 'Delete').click();
  await page.getByText('Kept for 3 days').waitFor();
});

test('a settings section at the bottom scrolls into view when it opens', async () => {
  const page = await openApp({ viewport: { width: 360, height: 640 } });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Privacy/ }).click();
  const firstRow = await page.getByText('No account, ads or tracking').elementHandle();
  await page.waitForFunction((row) => row!.getBoundingClientRect().top < 200, firstRow);
});
