import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { SIMULATED_PAIRING_CODE } from '../../dev/stand-ins/shell/simulated-connections';
import { enableAdb, enableRoot } from '../../test/support/shell-backends';
import { createTestRuntime } from '../../test/support/test-runtime';
import { selectAreRootActionsVisible } from './shell-status';
import { parseUiDump } from './ui-dump';

const flushPromises = () => new Promise(setImmediate);

async function createShell(overrides = {}) {
  const testRuntime = await createTestRuntime({ clock: new VirtualClock(false), ...overrides });
  const { shell } = testRuntime.runtime;
  const { conditions } = testRuntime.platform.simulatedShell;
  return { ...testRuntime, shell, conditions, getStatus: shell.status.getState };
}

async function advanceTime(clock, durationMs) {
  await flushPromises();
  await clock.advanceTime(durationMs);
  await flushPromises();
}

async function pairOverWifi({ shell }) {
  await shell.pairing.beginPairing();
  await shell.pairing.submitCode(SIMULATED_PAIRING_CODE);
}

describe('the ADB connection', () => {
  test('switches to Wi-Fi at once when USB drops', async () => {
    const context = await createShell();
    await pairOverWifi(context);
    await enableAdb(context);
    context.conditions.setState({ isUsbPortOpen: false });
    await flushPromises();
    expect(context.getStatus()).toMatchObject({ adbState: 'connected', adbTransport: 'wifi' });
  });

  test('retries 5 s after it drops', async () => {
    const context = await createShell();
    await enableAdb(context);
    context.conditions.setState({ isUsbPortOpen: false });
    await flushPromises();
    context.conditions.setState({ isUsbPortOpen: true });
    await advanceTime(context.clock, 4_999);
    expect(context.getStatus().adbState).toBe('disconnected');
    await advanceTime(context.clock, 1);
    expect(context.getStatus().adbState).toBe('connected');
  });

  test('is restored after a restart of the app', async () => {
    const first = await createShell();
    await enableAdb(first);
    const { adbClient } = first.platform;
    const second = await createShell({
      storage: first.environment.storage,
      platformOverrides: { adbClient },
    });
    expect(await second.shell.adb.ensureConnected()).toBe(true);
  });

  test('is never attempted before it is set up', async () => {
    const { shell, conditions } = await createShell();
    conditions.setState({ isUsbPortOpen: true });
    expect(await shell.adb.ensureConnected()).toBe(false);
  });

  test('returns to Wi-Fi when setting up USB fails', async () => {
    const context = await createShell();
    await pairOverWifi(context);
    await expect(context.shell.adb.setUpTransport('usb')).rejects.toThrow();
    await flushPromises();
    expect(context.getStatus()).toMatchObject({ adbTransport: 'wifi', knownTransports: ['wifi'] });
  });

  test('leaves no port open when the user stops using it', async () => {
    const context = await createShell();
    await enableAdb(context);
    await context.shell.adb.forgetTransports();
    expect(context.conditions.getState().isUsbPortOpen).toBe(false);
  });

  test('closing the port ends USB', async () => {
    const context = await createShell();
    await enableAdb(context);
    await context.shell.adb.closeUsbPort();
    expect(context.conditions.getState().isUsbPortOpen).toBe(false);
    expect(context.getStatus().adbState).toBe('notSetUp');
  });
});

describe('pairing', () => {
  test('takes the code from the notification', async () => {
    const { shell, platform, getStatus } = await createShell();
    await shell.pairing.beginPairing();
    platform.simulatedShell.submitPairingCode('482 915');
    await flushPromises();
    expect(getStatus().adbTransport).toBe('wifi');
  });

  test('a wrong code can be typed again in the notification', async () => {
    const { shell, conditions } = await createShell();
    await shell.pairing.beginPairing();
    await shell.pairing.submitCode('111111');
    expect(conditions.getState().pairingPrompt).toMatchObject({
      text: expect.stringContaining('wasn’t accepted'),
      inputLabel: 'Enter code',
    });
  });

  test('an abandoned pairing removes its notification after 5 minutes', async () => {
    const { shell, conditions, clock } = await createShell();
    await shell.pairing.beginPairing();
    await advanceTime(clock, 5 * 60_000);
    expect(conditions.getState().pairingPrompt).toBeNull();
  });

  test.each([
    ['com.android.settings', 'wifi'],
    ['com.example.chat', null],
  ])('with root, a code shown by %s gives the transport %s', async (packageName, expected) => {
    const context = await createShell();
    await enableRoot(context);
    const attributes = `package="${packageName}" resource-id="${packageName}:id/pairing_code"`;
    context.platform.simulatedPhone.treeSource = () =>
      parseUiDump(`<node ${attributes} text="${SIMULATED_PAIRING_CODE}" />`);
    await context.shell.pairing.beginPairing();
    await advanceTime(context.clock, 1_000);
    expect(context.getStatus().adbTransport).toBe(expected);
  });
});

describe('root', () => {
  test('is not requested without the opt-in', async () => {
    const { shell, conditions } = await createShell();
    conditions.setState({ rootAnswer: 'granted' });
    expect(await shell.createRunner('rootShell').isAvailable()).toBe(false);
    expect(conditions.getState().isRootShellOpen).toBe(false);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['missing', false],
  ])('when it is %s, root actions are visible: %s', async (rootAnswer, expected) => {
    const { shell, conditions, getStatus } = await createShell();
    conditions.setState({ rootAnswer });
    await shell.root.grantAccess();
    expect(selectAreRootActionsVisible(getStatus())).toBe(expected);
  });

  test('opting out ends the root shell', async () => {
    const context = await createShell();
    await enableRoot(context);
    await context.runtime.settings.updateSettings({ rootOptIn: false });
    expect(context.conditions.getState().isRootShellOpen).toBe(false);
  });

  test('a withdrawn grant shows in the status', async () => {
    const context = await createShell();
    await enableRoot(context);
    context.conditions.setState({ rootAnswer: 'denied' });
    await expect(context.shell.createRunner('rootShell').runCommand(['id'])).rejects.toThrow();
    expect(context.getStatus().rootState).toBe('denied');
  });
});

test.each([
  [['accessibility', 'adb', 'root'], 'shell'],
  [['root', 'accessibility', 'adb'], 'root'],
])('with the order %j a privileged command runs as %s', async (backendOrder, userName) => {
  const context = await createShell();
  await Promise.all([enableAdb(context), enableRoot(context)]);
  await context.runtime.settings.updateSettings({ backendOrder });
  expect(await context.shell.createRunner('privilegedShell').runCommand(['id'])).toContain(
    userName,
  );
});
