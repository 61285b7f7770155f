import { readFileSync } from 'node:fs';
import { buildLogStep, buildSetStep, findButton, openEditor } from './editor-fixtures';
import {
  chooseApp,
  createMacro,
  fillField,
  openTemplate,
  pressHeaderButton,
  readPhone,
  runAndOpenLog,
  skipShortSleeps,
  waitForBanner,
} from './harness/journeys';
import { chooseMacroCommand } from './harness/library';
import { openApp } from './harness/open-app';
import { captureApp, locatePixel } from './harness/pickers';
import { dragByTouch } from './harness/touch';

// Each test operates only the app's screens and the stand-ins' controls.

const PEOPLE = Array.from({ length: 200 }, (_item, index) => ({
  name: `Person ${index + 1}`,
  email: `person${index + 1}@example.com`,
}));
const PASSWORD = 'tr0ub4dor-and-3';

function placeCsvFile(page, name, people) {
  const text = ['Name,Email', ...people.map((person) => `${person.name},${person.email}`)].join(
    '\n',
  );
  return page.evaluate(
    (file) => {
      window.tapwren.platform.simulatedPickerChoices.file = {
        name: file.name,
        bytes: new TextEncoder().encode(file.text),
      };
    },
    { name, text },
  );
}

/** Records each sign-up in window.submissions, and unbinds the accessibility service after some. */
function recordSubmissions(page, countBeforeFailure) {
  return page.evaluate((failureCount) => {
    const { simulatedPhone, simulatedAccessibility } = window.tapwren.platform;
    window.submissions = [];
    simulatedPhone.state.subscribe(({ values }, previous) => {
      if (values.isSignedUp && !previous.values.isSignedUp) {
        window.submissions.push({ name: values.name, email: values.email });
      } else if (
        !values.isSignedUp &&
        previous.values.isSignedUp &&
        window.submissions.length === failureCount
      ) {
        simulatedAccessibility.setState({ status: 'unbound' });
      }
    });
  }, countBeforeFailure);
}

function waitForTapCount(page, tapCount) {
  return page.waitForFunction(
    (count) => window.tapwren.platform.simulatedPhone.state.getState().gestures.length >= count,
    tapCount,
  );
}

/** Closes the app, and opens it again once a screenshot has shown the home screen. */
function restartAppAfterScreenshot(page, packageName) {
  return page.evaluate((name) => {
    const phone = window.tapwren.platform.simulatedPhone;
    const { screenshotSource } = phone;
    phone.closeApp(name);
    phone.screenshotSource = async () => {
      phone.screenshotSource = screenshotSource;
      const screenshot = await screenshotSource();
      phone.launchApp(name);
      return screenshot;
    };
  }, packageName);
}

/** Every table of the database, as JSON. */
function dumpDatabase(page) {
  return page.evaluate(async () => {
    const { database } = window.tapwren.environment;
    const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
    const rows = tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`));
    return JSON.stringify(await Promise.all(rows));
  });
}

async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFileSync(await download.path(), 'utf8');
}

test('200 CSV rows are each submitted once although the run fails and is resumed', async () => {
  const page = await openTemplate('Fill a form from CSV');
  await placeCsvFile(page, 'people.csv', PEOPLE);
  await findButton(page, 'Browse for CSV file').click();
  await findButton(page, /^Tapwren files/).click();
  await findButton(page, 'Copy a file here').click();
  await chooseApp(page, 'Sign up');
  await fillField(page, 'Column heading in the file', 'Name');
  await fillField(page, 'Field in the app', 'Name');
  await findButton(page, 'Add').click();
  await fillField(page, 'Column heading in the file', 'Email');
  await fillField(page, 'Field in the app', 'Email');
  await fillField(page, 'Text of the button that submits', 'Create account');
  await fillField(page, 'Text of the button for a new form', 'Start over');
  await createMacro(page);

  await recordSubmissions(page, 120);
  await skipShortSleeps(page);
  await runAndOpenLog(page, 'Fill a form from CSV', 'failed');
  await page.evaluate(() =>
    window.tapwren.platform.simulatedAccessibility.setState({ status: 'bound' }),
  );
  await findButton(page, 'Resume at item 121').click();
  await findButton(page, 'Resume').click();
  await waitForBanner(page, 'Fill a form from CSV finished');
  expect(await page.evaluate(() => window.submissions)).toEqual(PEOPLE);
}, 150_000);

test('an image that was cut out of a screenshot is tapped each time it appears', async () => {
  const page = await openTemplate('Tap an image whenever it appears');
  await chooseApp(page, 'Clock');
  await captureApp(page, 'Clock');
  await dragByTouch(
    page,
    await locatePixel(page, 'picker-screenshot', { x: 280, y: 820 }),
    await locatePixel(page, 'picker-screenshot', { x: 800, y: 1010 }),
  );
  await findButton(page, 'Use this').click();
  await page.getByText(/pixels, saved in this step/).waitFor();
  await createMacro(page);
  await findButton(page, 'Run').click();
  await waitForTapCount(page, 1);
  await restartAppAfterScreenshot(page, 'com.example.clock');
  await waitForTapCount(page, 2);
  await findButton(page, 'Stop').click();
  await findButton(page, 'Stop').waitFor({ state: 'detached' });
  const { gestures, values } = await readPhone(page);
  expect(gestures).toHaveLength(2);
  expect(values).toEqual({ isTimerRunning: true });
});

test('a stored password reaches the app, and no log, database row or export', async () => {
  const page = await openTemplate('Sign in to an app');
  await chooseApp(page, 'Sign up');
  await fillField(page, 'Username field', 'Name');
  await fillField(page, 'Username', 'ada');
  await fillField(page, 'Password field', 'Password');
  await findButton(page, /^Password/).click();
  await page.getByRole('radio', { name: 'New secret' }).click();
  await fillField(page, 'Name', 'shop');
  await page.getByLabel('Secret value', { exact: true }).fill(PASSWORD);
  await findButton(page, 'Save').click();
  await fillField(page, 'Text of the sign-in button', 'Create account');
  await createMacro(page);
  await runAndOpenLog(page, 'Sign in to an app', 'finished');
  expect((await readPhone(page)).values).toEqual({
    name: 'ada',
    password: PASSWORD,
    isSignedUp: true,
  });

  const log = await readDownload(page, () => pressHeaderButton(page, 'Share this log'));
  const pageContent = await page.content();
  await pressHeaderButton(page, 'Back');
  await page.getByRole('tab', { name: 'Macros' }).click();
  const exportedMacro = await readDownload(page, () =>
    chooseMacroCommand(page, 'Sign in to an app', 'Export'),
  );
  for (const text of [log, pageContent, exportedMacro, await dumpDatabase(page)]) {
    expect(text).toContain('Create account');
    expect(text).not.toContain(PASSWORD);
  }
});

test('the debugger shows a misspelled variable, and the corrected macro finishes', async () => {
  const page = await openApp();
  await openEditor(page, [
    buildSetStep('price', 20),
    buildSetStep('quantity', 3),
    buildLogStep('Total {{price * quantiy}}'),
  ]);
  await findButton(page, 'Debug').click();
  await page.getByRole('checkbox', { name: 'Breakpoint on step 3' }).click();
  await findButton(page, 'Start').click();
  await findButton(page, /^quantity.*3$/).waitFor();
  await findButton(page, 'Step').click();
  await page
    .getByRole('alert')
    .getByText(/“quantiy”/)
    .waitFor();
  await findButton(page, 'Edit step').click();
  await fillField(page, 'Message', 'Total {{price * quantity}}');
  await findButton(page, 'Done').click();
  await runAndOpenLog(page, 'Sample', 'finished');
  await findButton(page, /Total 60/).waitFor();
});

test('"Edit step" in a log returns to the open editor instead of stacking a second one', async () => {
  const page = await openApp();
  await openEditor(page, [buildLogStep('{{total}}')]);
  await findButton(page, 'Debug').click();
  await findButton(page, 'Start').click();
  await findButton(page, 'Continue').click();
  await findButton(page, 'See the log').click();
  await findButton(page, 'Edit step').click();
  await findButton(page, 'Close').click();
  await findButton(page, 'Back').click();
  await page.getByRole('heading', { name: 'Macros' }).waitFor();
});
