import { buildLogStep, buildSetStep, findButton, openEditor } from './editor-fixtures';
import { openApp } from './harness/open-app';

const COUNTING_STEPS = [
  buildSetStep('count', 41),
  buildSetStep('total', '{{count + 1}}'),
  buildLogStep('Done'),
];

async function pauseAtSecondStep(startLabel = 'Start') {
  const page = await openApp();
  await openEditor(page, COUNTING_STEPS);
  await findButton(page, 'Debug').tap();
  await page.getByRole('checkbox', { name: 'Breakpoint on step 2' }).tap();
  await findButton(page, startLabel).tap();
  await page.getByText('Paused at step 2').waitFor();
  return page;
}

test('acceptance check 6: a run pauses at a breakpoint, shows its variables and steps to the next step', async () => {
  const page = await pauseAtSecondStep();
  await findButton(page, /^count.*41$/).waitFor();
  await findButton(page, 'Step').tap();
  await page.getByText('Paused at step 3').waitFor();
  await findButton(page, /^total.*just changed.*42$/).waitFor();
});

test('a value that is edited while a dry run is paused reaches the next step', async () => {
  const page = await pauseAtSecondStep('Dry Run');
  await findButton(page, /^count/).tap();
  await page.getByRole('textbox', { name: 'Value' }).fill('99');
  await findButton(page, 'Set value').tap();
  await findButton(page, 'Continue').tap();
  await findButton(page, /^total.*100$/).waitFor();
});

test('Step into shows the steps of the called macro', async () => {
  const page = await openApp();
  await page.evaluate((outlines) => window.tapwren.saveMacro('Counter', outlines), COUNTING_STEPS);
  await openEditor(page, [{ actionType: 'runMacro', params: { macro: 'Counter' } }]);
  await findButton(page, 'Debug').tap();
  await findButton(page, 'Start').tap();
  await findButton(page, 'Step into').tap();
  await page.getByText('Sample › Counter').waitFor();
  await page.getByRole('checkbox', { name: 'Breakpoint on step 3' }).waitFor();
});
