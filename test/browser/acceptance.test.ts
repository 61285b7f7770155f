import { findButton } from './editor-fixtures';
import { openApp } from './harness/open-app';

// These tests operate only the app's screens. They read the simulated phone to see the effect.

const fillField = (page, name, text) => page.getByRole('textbox', { name }).first().fill(text);

const readPhone = (page) =>
  page.evaluate(() => window.tapwren.platform.simulatedPhone.state.getState());

async function createMacro(name, options = {}) {
  const page = await openApp(options);
  if (options.skipSetup === false) {
    await findButton(page, /^Skip/).click();
  }
  await findButton(page, 'Create your first macro').click();
  await findButton(page, /^New macro/).click();
  await fillField(page, 'Name', name);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name, exact: true }).waitFor();
  return page;
}

/** Adds the action with that title through addButton, and completes its form with fillForm. */
async function addStep(page, title, fillForm, addButton: string | RegExp = 'Add Step') {
  await findButton(page, addButton).last().click();
  await page.getByRole('searchbox').fill(title);
  await findButton(page, new RegExp(`^${title}`))
    .first()
    .click();
  await fillForm();
  await findButton(page, 'Done').click();
}

async function insertVariable(page, buttonName, variableName) {
  await findButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('button', { name: variableName }).first().click();
}

function addOpenAppStep(page, appLabel, addButton?) {
  return addStep(
    page,
    'Open app',
    async () => {
      await findButton(page, /Choose an app$/).click();
      await page.getByRole('radio', { name: appLabel }).click();
    },
    addButton,
  );
}

function addTapPointStep(page) {
  return addStep(page, 'Tap a point', async () => {
    await fillField(page, 'From the left', '540');
    await fillField(page, 'From the top', '1200');
  });
}

/** Leaves the editor, and opens the only run of the macro in Logs once it has that status. */
async function openOnlyRun(page, macroName, status) {
  await page.getByText(`${macroName} ${status}`).waitFor();
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Logs' }).click();
  const runRows = findButton(page, new RegExp(`^${macroName}`));
  await runRows.first().waitFor();
  expect(await runRows.count()).toBe(1);
  await runRows.click();
}

test('acceptance check 2: a new macro opens Clock and logs one successful run', async () => {
  const page = await createMacro('Open clock');
  await addOpenAppStep(page, 'Clock');
  await findButton(page, 'Save').click();
  await findButton(page, 'Run').click();
  await openOnlyRun(page, 'Open clock', 'finished');
  expect((await readPhone(page)).packageName).toBe('com.example.clock');
});

test('acceptance check 4: a wait without an else block fails after its timeout', async () => {
  const page = await createMacro('Wait for it');
  await addStep(page, 'Wait for text', async () => {
    await fillField(page, 'Text', 'Done');
    await fillField(page, /up to/, '2');
  });
  await findButton(page, 'Run').click();
  await openOnlyRun(page, 'Wait for it', 'failed');
  await page
    .getByText(/^Waiting for “Done” timed out after 2/)
    .last()
    .waitFor();
  await page
    .getByText(/^2(\.\d)?\ss$/)
    .last()
    .waitFor();
});

test('acceptance check 5: a dry run logs a simulated tap and touches nothing', async () => {
  const page = await createMacro('Tap once');
  await addTapPointStep(page);
  await findButton(page, 'Dry Run').click();
  await openOnlyRun(page, 'Tap once', 'finished');
  await page
    .getByText(/simulated tap at 540, 1200/i)
    .last()
    .waitFor();
  expect((await readPhone(page)).gestures).toEqual([]);
});

test('a press on Back works while the result banner slides in', async () => {
  const page = await createMacro('Tap once');
  await addTapPointStep(page);
  await findButton(page, 'Dry Run').click();
  await page.getByText('Tap once finished').waitFor();
  await findButton(page, 'Back').click({ delay: 300 });
  await page.getByRole('tab', { name: 'Logs' }).waitFor();
});

test('acceptance check 12: after skipping Setup a screen step has no backend', async () => {
  const page = await createMacro('Tap once', { skipSetup: false });
  await addTapPointStep(page);
  await findButton(page, 'Run').click();
  await openOnlyRun(page, 'Tap once', 'failed');
  await page.getByText('No execution backend available').last().waitFor();
});

test('a macro built in the editor fills a form, branches on the answer and loops over a list', async () => {
  const page = await createMacro('Sign up and archive');
  const addTapTextStep = (text, addButton?) =>
    addStep(page, 'Tap text', () => fillField(page, 'Text', text), addButton);

  await addOpenAppStep(page, 'Sign up');
  await addStep(page, 'Set a field’s text', async () => {
    await fillField(page, 'Field', 'Name');
    await fillField(page, /^Text/, 'Ada');
  });
  await addTapTextStep('Create account');
  await addStep(page, 'Read an element', async () => {
    await fillField(page, 'Element', 'Welcome');
    await fillField(page, /^Save/, 'greeting');
  });
  await addStep(page, 'If', async () => {
    await insertVariable(page, 'Insert a variable into Value to check 1', /^greeting/);
    await fillField(page, 'Compare with 1', 'Welcome, Ada');
  });
  await addOpenAppStep(page, 'Orders', /^Add a step to “Then”/);
  await addStep(page, 'Collect a list', () => fillField(page, 'Row limit', '3'));
  await addStep(page, 'For each', () => insertVariable(page, 'Use a variable', /^rows/));
  await addTapTextStep('{{item.text1}}', /^Add a step to “Repeat”/);
  await addTapTextStep('OK', /^Add a step to “Repeat”/);
  await findButton(page, 'Run').click();
  await page.getByText('Sign up and archive finished').waitFor();

  expect((await readPhone(page)).values).toEqual({
    name: 'Ada',
    isSignedUp: true,
    'Order 1': true,
    'Order 2': true,
    'Order 3': true,
  });
}, 90_000);
