import { buildStep } from '../../test/support/test-runtime';
import { createTriggerRuntime } from '../../test/support/trigger-runtime';
import { PlatformError } from '../platform/platform-error';
import { MAX_STARTS_PER_MINUTE } from './trigger-dispatcher';

const LOCKED_SCREEN = { isOn: false, isLocked: true };
const UNLOCKED_SCREEN = { isOn: true, isLocked: false };

let app;

beforeEach(async () => {
  app = await createTriggerRuntime();
});

afterEach(() => jest.restoreAllMocks());

const listSources = () => [...app.device.state.getState().enabledSources].sort();
const getServiceStatus = () => app.platform.simulatedSystem.state.getState().serviceStatus;
const denyPermission = (name) =>
  app.environment.conditions.setState({ permissionStatuses: { [name]: 'denied' } });
const listProblemTitles = async () =>
  (await app.runtime.triggers.health.listProblems()).map(({ title }) => title);

function buildTextCondition(rightOperand, leftOperand = '{{trigger.text}}') {
  return { hasConditions: true, conditions: [{ leftOperand, operator: 'contains', rightOperand }] };
}

describe('only if', () => {
  test.each([
    [{ hasTimeRange: true, onlyStartTime: '22:00', onlyEndTime: '07:00' }, /hours/],
    [{ onlyDays: ['sunday'] }, /this day/],
    [{ onlyPower: 'charging' }, /plugged in/],
    [{ onlyWifi: 'connected', onlySsid: 'Office' }, /Wi-Fi/],
    [{ onlyScreen: 'off' }, /screen/],
    [buildTextCondition('invoice'), /variables/],
    [buildTextCondition('a', '{{missing}}'), /couldn’t be checked.*missing/],
  ])('%j skips the run and logs why', async (config, message) => {
    await app.addTrigger('notification', config);
    await app.postNotification();
    expect(await app.listRuns()).toMatchObject([
      { refusal: 'skipped', message: expect.stringMatching(message) },
    ]);
  });

  test('the run starts when every condition holds', async () => {
    await app.addTrigger('notification', {
      hasTimeRange: true,
      onlyDays: ['monday'],
      onlyPower: 'battery',
      onlyWifi: 'connected',
      onlySsid: 'Home',
      onlyScreen: 'unlocked',
      ...buildTextCondition('your way'),
    });
    await app.postNotification();
    expect(await app.listOutcomes()).toEqual(['ok']);
  });
});

describe('a cooldown', () => {
  test('skips events until it ends, also across a restart', async () => {
    await app.addTrigger('notification', { cooldownSeconds: 60 });
    await app.postNotification({ text: '1' });
    await app.restartApp();
    await app.postNotification({ text: '2' });
    await app.clock.advanceTime(60_000);
    await app.postNotification({ text: '3' });
    expect(await app.listOutcomes()).toEqual(['ok', 'skipped', 'ok']);
  });

  test('can be counted per sender', async () => {
    await app.addTrigger('notification', { cooldownSeconds: 60, isCooldownPerSender: true });
    for (const [index, title] of ['Anna', 'Ben', 'Anna'].entries()) {
      await app.postNotification({ title, text: String(index) });
    }
    expect(await app.listOutcomes()).toEqual(['ok', 'ok', 'skipped']);
  });
});

describe('a deferred run', () => {
  beforeEach(async () => {
    await app.setDeviceState({ screen: LOCKED_SCREEN });
    await app.addTrigger('notification', { deferUntil: 'unlocked' });
    await app.postNotification();
  });

  test('starts on unlock and says how long it waited', async () => {
    expect(await app.listRuns()).toEqual([]);
    await app.clock.advanceTime(120_000);
    await app.setDeviceState({ screen: UNLOCKED_SCREEN });
    expect(await app.listRuns()).toMatchObject([
      { status: 'ok', causeDetail: expect.stringContaining('held back for 2 min') },
    ]);
  });

  test('survives a restart', async () => {
    await app.restartApp();
    expect(await app.listOutcomes()).toEqual(['ok']);
  });

  test('listens to the screen only while it waits', async () => {
    expect(listSources()).toContain('screen');
    await app.setDeviceState({ screen: UNLOCKED_SCREEN });
    expect(listSources()).not.toContain('screen');
  });
});

test('a run that waits for the network starts once the phone is online', async () => {
  app.environment.conditions.setState({ isOnline: false });
  await app.addTrigger('notification', { deferUntil: 'online' });
  await app.postNotification();
  expect(await app.listRuns()).toEqual([]);
  app.environment.conditions.setState({ isOnline: true });
  expect(await app.listOutcomes()).toEqual(['ok']);
});

test('a deferred firing is stored without its secrets', async () => {
  await app.setDeviceState({ screen: LOCKED_SCREEN });
  const { id } = await app.addTrigger('localServer', { deferUntil: 'unlocked' });
  const firing = { triggerData: { token: 'hunter2' }, causeDetail: '', secrets: ['hunter2'] };
  const { status } = await app.runtime.triggers.fireTrigger(id, firing);
  const rows = await app.runtime.platform.database.queryRows(
    "SELECT key FROM documents WHERE content LIKE '%hunter2%'",
    [],
  );
  expect([status, rows]).toEqual(['deferred', []]);
});

describe('in the background', () => {
  test('only the sources of enabled triggers are registered', async () => {
    await app.addTrigger('charging');
    expect(listSources()).toEqual(['battery', 'wakeup']);
    expect(getServiceStatus()).toMatchObject({ text: 'Listening for triggers' });
  });

  test.each([
    [
      'turning the macro off',
      ({ macroId }) => app.runtime.macroRepository.setEnabled(macroId, false),
    ],
    ['deleting the macro', ({ macroId }) => app.runtime.deleteMacro(macroId)],
    ['the pause switch', () => app.runtime.settings.updateSettings({ areTriggersPaused: true })],
  ])('%s leaves no source and no service', async (_name, disarmTrigger) => {
    await disarmTrigger(await app.addTrigger('notification'));
    await app.waitUntilIdle();
    expect([listSources(), app.device.wakeSources, getServiceStatus()]).toEqual([[], [], null]);
  });

  test('an exact schedule needs no service', async () => {
    await app.addTrigger('schedule');
    expect(getServiceStatus()).toBeNull();
  });

  test('events from before a cold start run once', async () => {
    await app.addTrigger('notification');
    await app.restartApp((device) =>
      ['1', '2'].forEach((text) => device.postNotification({ text })),
    );
    await app.restartApp();
    expect(await app.listOutcomes()).toEqual(['ok', 'ok']);
  });

  test('an event that waited an hour for the app is logged as missed', async () => {
    await app.addTrigger('notification');
    await app.restartApp((device) => {
      device.postNotification();
      return app.clock.advanceTime(3_600_000);
    });
    expect(await app.listOutcomes()).toEqual(['skipped']);
  });

  test('a battery threshold that was crossed while the app was closed fires', async () => {
    await app.addTrigger('batteryLevel');
    await app.restartApp(() => app.setBattery({ level: 15 }));
    expect(await app.listOutcomes()).toEqual(['ok']);
  });
});

describe('under load', () => {
  test('five runs are queued behind a running one, and the next is dropped', async () => {
    await app.addTrigger('notification', {}, [
      buildStep('waitForDuration', { durationSeconds: 60 }),
    ]);
    for (let index = 0; index < 7; index++) {
      await app.postNotification({ text: String(index) });
    }
    expect(await app.listOutcomes()).toEqual(['running', ...Array(5).fill('queued'), 'dropped']);
  });

  test('macros that trigger each other are stopped by the rate limit', async () => {
    await app.addTrigger('screenState', { state: 'on' });
    await app.addTrigger('screenState', { state: 'off' });
    const toggleScreen = () =>
      app.device.state.setState(({ screen }) => ({
        screen: screen.isOn ? LOCKED_SCREEN : UNLOCKED_SCREEN,
      }));
    app.runtime.runs.subscribeToRunEnd(({ run }) => run.status === 'ok' && toggleScreen());
    toggleScreen();
    const runs = await app.listRuns();
    expect(runs).toHaveLength(2 * MAX_STARTS_PER_MINUTE + 1);
    expect(runs.at(-1).message).toMatch(/triggering each other/);
  });

  test('every event of a burst is counted', async () => {
    await app.addTrigger('notification', { bodyText: 'odd' });
    for (let index = 0; index < 400; index++) {
      app.device.postNotification({
        key: 'a',
        text: `${index % 2 === 0 ? 'even' : 'odd'} ${index}`,
      });
    }
    await app.waitUntilIdle();
    expect(app.runtime.triggers.service.router.eventCounts).toEqual({
      started: 6,
      dropped: 194,
      filtered: 200,
      skipped: 0,
      deferred: 0,
    });
  });
});

test('a request is refused while triggers are paused', async () => {
  const { id } = await app.addTrigger('localServer');
  await app.runtime.settings.updateSettings({ areTriggersPaused: true });
  expect(
    await app.runtime.triggers.fireTrigger(id, { triggerData: {}, causeDetail: '' }),
  ).toMatchObject({ reason: 'paused' });
});

describe('the sample', () => {
  const loadText = async ({ macroId }) =>
    (await app.runtime.triggers.samples.loadMacroSample(macroId)).text;

  test('is the last event once there is one', async () => {
    const trigger = await app.addTrigger('notification');
    expect(await loadText(trigger)).toBe('Are you on your way?');
    await app.postNotification({ text: 'Real' });
    expect(await loadText(trigger)).toBe('Real');
  });

  test('that the user edited is what a test run reads', async () => {
    const trigger = await app.addTrigger('notification', {}, [
      buildStep('returnValue', { value: '{{trigger.text}}' }),
    ]);
    await app.runtime.triggers.samples.saveSample(trigger, { text: 'Mine' });
    expect((await (await app.runtime.triggers.testTrigger(trigger)).result).returnValue).toBe(
      'Mine',
    );
  });
});

describe('health', () => {
  test('reports nothing when all is in order', async () => {
    await app.addTrigger('notification');
    expect(await listProblemTitles()).toEqual([]);
  });

  test.each([
    ['notification', 'notificationAccess', /Not allowed/],
    ['charging', 'unrestrictedBattery', /Battery optimization/],
    ['schedule', 'exactAlarms', /late/],
  ])('a %s trigger without %s is reported', async (type, permissionName, title) => {
    await app.addTrigger(type);
    denyPermission(permissionName);
    expect(await listProblemTitles()).toEqual([expect.stringMatching(title)]);
  });

  test('an unbound listener is reported until a retry binds it', async () => {
    const spy = jest
      .spyOn(app.platform.deviceEventSources, 'setSourceEnabled')
      .mockRejectedValueOnce(new PlatformError('NOTIFICATION_LISTENER_UNAVAILABLE', ''));
    await app.addTrigger('notification');
    expect(await listProblemTitles()).toEqual(['Tapwren can’t listen for a trigger']);
    spy.mockRestore();
    await app.runtime.triggers.service.refresh();
    expect(await listProblemTitles()).toEqual([]);
  });

  test('a vendor’s task killer is reported until the user dismisses it', async () => {
    jest
      .spyOn(app.platform.deviceInformation, 'getDeviceInfo')
      .mockResolvedValue({ manufacturer: 'Xiaomi' });
    await app.addTrigger('charging');
    expect(await listProblemTitles()).toEqual(['Xiaomi phones close background apps']);
    await app.runtime.triggers.health.dismissVendorNotice();
    expect(await listProblemTitles()).toEqual([]);
  });

  test.each([
    ['teleport', {}],
    ['batteryLevel', { level: 'many' }],
    ['notification', { pattern: '(' }],
    ['location', { coordinates: [] }],
    ['schedule', { time: '{{' }],
  ])('a %s trigger with %j is reported and leaves the others working', async (type, config) => {
    await app.addTrigger(type, config);
    await app.addTrigger('notification');
    await app.postNotification();
    expect(await listProblemTitles()).toEqual(['A trigger needs fixing']);
    expect(await app.listOutcomes()).toEqual(['ok']);
  });
});
