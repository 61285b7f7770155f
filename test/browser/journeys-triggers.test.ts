import { findButton, findStep } from './editor-fixtures';
import {
  chooseApp,
  createMacro,
  fillField,
  openLogs,
  openTemplate,
  postNotification,
  readDevice,
  readPhone,
  waitForEventSource,
  waitForSuccessfulRuns,
} from './harness/journeys';
import { moveClockToAlarm, openNewTriggerForm } from './harness/triggers';

// Each test operates only the app's screens and the stand-ins' controls.

const PIN = '4821';
const CAR_ADDRESS = '00:11:22:33:44:55';

async function setCarConnected(page, isConnected) {
  await waitForEventSource(page, 'bluetooth');
  await page.evaluate(
    (change) => window.tapwren.platform.simulatedDevice.setBluetoothConnected(...change),
    [CAR_ADDRESS, isConnected],
  );
}

/** Without a pin, a swipe unlocks the phone. */
function lockPhone(page, pin = '') {
  return page.evaluate((state) => window.tapwren.platform.simulatedPhone.state.setState(state), {
    isOn: false,
    isLocked: true,
    pin,
  });
}

function unlockPhone(page) {
  return page.evaluate(() =>
    window.tapwren.platform.simulatedPhone.state.setState({ isOn: true, isLocked: false }),
  );
}

function connectAdb(page) {
  return page.evaluate(() => {
    const { runtime, platform } = window.tapwren;
    platform.simulatedShell.conditions.setState({ isUsbPortOpen: true });
    return runtime.shell.adb.setUpTransport('usb');
  });
}

describe('a scheduled macro from a template', () => {
  async function createCheckIn() {
    const page = await openTemplate('Daily check-in');
    await chooseApp(page, 'Clock');
    await fillField(page, 'Text of the button to tap', 'Start');
    await createMacro(page);
    return page;
  }

  async function openScheduleForm(page) {
    await findButton(page, 'Triggers').click();
    await openNewTriggerForm(page, 'Schedule');
  }

  async function saveSchedule(page) {
    await findButton(page, 'Add trigger').click();
    await page.getByText(/^Next: /).waitFor();
  }

  async function leaveTriggersForLogs(page) {
    await findButton(page, 'Back').click();
    await openLogs(page);
  }

  async function expectCheckIn(page) {
    await waitForSuccessfulRuns(page, 1);
    expect((await readPhone(page)).values).toEqual({ isTimerRunning: true });
  }

  test('runs behind a swipe lock', async () => {
    const page = await createCheckIn();
    await openScheduleForm(page);
    await saveSchedule(page);
    await leaveTriggersForLogs(page);

    await lockPhone(page);
    await moveClockToAlarm(page);
    await expectCheckIn(page);
  });

  test('fails behind a PIN lock, and its log names both remedies', async () => {
    const page = await createCheckIn();
    await openScheduleForm(page);
    await saveSchedule(page);
    await leaveTriggersForLogs(page);

    await lockPhone(page, PIN);
    await moveClockToAlarm(page);
    await findButton(page, /Failed · /).click();
    await findButton(page, 'Edit step').waitFor();
    await page
      .getByText(/once the phone is unlocked, or enter its PIN/)
      .last()
      .waitFor();
    expect(await readPhone(page)).toMatchObject({ isLocked: true, pressedKeyCodes: [] });
  });

  test('waits behind a PIN lock until the user unlocks, as the form offers', async () => {
    const page = await createCheckIn();
    await openScheduleForm(page);
    await findButton(page, 'Wait for unlock').click();
    await saveSchedule(page);

    await lockPhone(page, PIN);
    await moveClockToAlarm(page);
    await page.getByText(/^1 run is waiting/).waitFor();
    await leaveTriggersForLogs(page);
    await unlockPhone(page);
    await expectCheckIn(page);
  });

  test('enters a stored PIN through ADB', async () => {
    const page = await createCheckIn();
    await connectAdb(page);
    await findStep(page, 1).click();
    await findButton(page, /^PIN/).click();
    await page.getByRole('radio', { name: 'New secret' }).click();
    await fillField(page, 'Name', 'pin');
    await page.getByLabel('Secret value', { exact: true }).fill(PIN);
    await findButton(page, 'Save').click();
    await findButton(page, 'Done').click();
    await openScheduleForm(page);
    await saveSchedule(page);
    await leaveTriggersForLogs(page);

    await lockPhone(page, PIN);
    await moveClockToAlarm(page);
    await expectCheckIn(page);
  });
});

test('a bank notification becomes a row with its amount in Google Sheets', async () => {
  const page = await openTemplate('Log payments to Google Sheets');
  await findButton(page, /Choose an app$/).click();
  await page.getByRole('searchbox').fill('Bank');
  await findButton(page, /“Bank”/).click();
  await createMacro(page);
  await findStep(page, 4).click();
  await findButton(page, 'Connect Google Sheets').click();
  await fillField(page, 'Client ID', 'test-client');
  await fillField(page, 'Client secret', 'test-secret');
  await fillField(
    page,
    'Spreadsheet link or ID',
    'https://docs.google.com/spreadsheets/d/budget/edit',
  );
  await findButton(page, 'Sign in').click();
  await findButton(page, 'Test connection').waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Close').click();
  await openLogs(page);

  const text = 'You paid $1,299.50 at Bike Shop';
  await postNotification(page, {
    packageName: 'com.example.bank',
    appName: 'Bank',
    title: 'Card',
    text,
  });
  await waitForSuccessfulRuns(page, 1);
  const request = await page.evaluate(() =>
    window.tapwren.platform.simulatedServices.getState().requests.at(-1),
  );
  expect(request.url).toMatch(/\/spreadsheets\/budget\/values\/.*:append/);
  expect(JSON.parse(request.body).values).toEqual([[expect.any(String), 1299.5, 'Card', text]]);
});

test('the auto-reply answers each sender in the chat once', async () => {
  const page = await openTemplate('Auto-reply');
  await chooseApp(page, 'Chat');
  await fillField(page, 'Reply', 'Driving now, {{trigger.title}}');
  await createMacro(page);
  await openLogs(page);

  await postNotification(page, { title: 'Anna', text: 'Are you on your way?' });
  await waitForSuccessfulRuns(page, 1);
  await postNotification(page, { title: 'Anna', text: 'Call me' });
  await postNotification(page, { title: 'Ben', text: 'Lunch?' });
  await waitForSuccessfulRuns(page, 2);
  expect((await readDevice(page)).history).toEqual([
    'Reply: Driving now, Anna',
    'Reply: Driving now, Ben',
  ]);
});

test('car mode changes the settings for the drive and restores them afterwards', async () => {
  const page = await openTemplate('Car mode');
  await findButton(page, 'Car').click();
  await createMacro(page);
  await openLogs(page);
  const { volumes, doNotDisturbMode } = await readDevice(page);

  await setCarConnected(page, true);
  await waitForSuccessfulRuns(page, 1);
  expect(await readDevice(page)).toMatchObject({
    volumes: { media: 12 },
    doNotDisturbMode: 'priority',
  });

  await setCarConnected(page, false);
  await waitForSuccessfulRuns(page, 2);
  expect(await readDevice(page)).toMatchObject({ volumes, doNotDisturbMode });
});
