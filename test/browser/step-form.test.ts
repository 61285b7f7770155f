import { openApp } from './harness/open-app';
import { openActionPicker, openStepForm } from './harness/step-form';

const SET_CITY = { actionType: 'setVariable', params: { variableName: 'city', value: 'Lviv' } };

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Closes the form, saves the macro and returns the stored parameters of its last step. */
async function saveLastStep(page) {
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Add Step', exact: true }).waitFor();
  return page.evaluate(async () => {
    const macro = await window.tapwren.runtime.macroRepository.findMacro('Form test');
    return macro.graph.steps.at(-1).params;
  });
}

test('a step found by another word is added with a decimal comma', async () => {
  const page = await openApp();
  await openActionPicker(page, [SET_CITY]);
  await page.getByRole('searchbox').fill('sleep');
  await pressButton(page, /^Wait/);
  await page.getByRole('textbox').first().fill('1,5');
  expect(await saveLastStep(page)).toEqual({ durationSeconds: 1.5 });
});

test('a variable is inserted from the list at the caret', async () => {
  const page = await openApp();
  await openStepForm(page, [SET_CITY, { actionType: 'writeLog', params: { message: 'In !' } }]);
  await page.getByRole('textbox').first().click();
  await page.keyboard.press('ArrowLeft');
  await pressButton(page, /^Insert a variable/);
  await page.getByRole('dialog').getByRole('button', { name: /^city/ }).click();
  expect(await saveLastStep(page)).toMatchObject({ message: 'In {{city}}!' });
});

test('Done keeps an invalid form open and shows the error at its field', async () => {
  const page = await openApp();
  await openStepForm(page, [SET_CITY]);
  await page.getByRole('textbox', { name: 'Variable' }).fill('2cities');
  await pressButton(page, 'Done');
  await page
    .getByTestId('param-variableName')
    .getByText(/start with a digit/)
    .waitFor();
});

test('Done scrolls to an invalid field that is out of view', async () => {
  const page = await openApp({ viewport: { width: 360, height: 400 } });
  const request = {
    actionType: 'sendHttpRequest',
    params: { url: 'https://example.com', outputName: '2cities' },
  };
  await openStepForm(page, [request]);
  await pressButton(page, 'Done');
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role="alert"]')].some(
      (alert) =>
        /start with a digit/.test(alert.textContent) &&
        alert.getBoundingClientRect().bottom < innerHeight,
    ),
  );
});

test('closing a changed form asks first, and Discard leaves the step as it was', async () => {
  const page = await openApp();
  await openStepForm(page, [SET_CITY]);
  await page.getByRole('textbox', { name: 'Value' }).fill('Odesa');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await page.getByRole('button', { name: /Lviv/ }).first().waitFor();
});

test('the live result follows the sample value', async () => {
  const page = await openApp();
  const params = { variableName: 'shout', value: '{{upper(city)}}' };
  await openStepForm(page, [SET_CITY, { actionType: 'setVariable', params }]);
  await page.getByRole('textbox', { name: 'Sample value of city' }).fill('kyiv');
  await page.getByText('KYIV', { exact: true }).waitFor();
});
