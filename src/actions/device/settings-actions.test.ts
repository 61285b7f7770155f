import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';
import { buildStep } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime();
});

const SETTING_CASES = [
  [
    'setBrightness',
    { levelPercent: 0 },
    { settings: { 'system.screen_brightness': '1', 'system.screen_brightness_mode': '0' } },
  ],
  [
    'setScreenTimeout',
    { durationSeconds: 120 },
    { settings: { 'system.screen_off_timeout': '120000' } },
  ],
  [
    'setScreenRotation',
    { rotation: 'landscape' },
    { settings: { 'system.user_rotation': '1', 'system.accelerometer_rotation': '0' } },
  ],
  ['setFontScale', { scalePercent: 115 }, { settings: { 'system.font_scale': '1.15' } }],
  [
    'setSystemSetting',
    { name: 'screen_off_timeout', value: '15000' },
    { settings: { 'system.screen_off_timeout': '15000' } },
  ],
  ['setRingerMode', { mode: 'silent' }, { ringerMode: 'silent' }],
  ['setDoNotDisturb', { mode: 'alarms' }, { doNotDisturbMode: 'alarms' }],
  ['setFlashlight', { state: 'toggle' }, { isFlashlightOn: true }],
  ['setAutoSync', { state: 'off' }, { switches: { autoSync: false } }],
];

const SHELL_CASES = [
  ['setWifiEnabled', { state: 'off' }, { switches: { wifi: false } }],
  ['setBluetoothEnabled', { state: 'toggle' }, { switches: { bluetooth: false } }],
  ['connectToWifi', { ssid: 'My cafe', password: 'open sesame' }, { ssid: 'My cafe' }],
  ['setMobileDataEnabled', { state: 'off' }, { switches: { mobileData: false } }],
  ['setAirplaneMode', { state: 'on' }, { switches: { airplaneMode: true } }],
  ['setNfcEnabled', { state: 'on' }, { switches: { nfc: true } }],
  ['setLocationEnabled', { state: 'off' }, { switches: { location: false } }],
  ['setBatterySaver', { state: 'on' }, { switches: { batterySaver: true } }],
  ['setDarkMode', { state: 'toggle' }, { switches: { darkMode: true } }],
  [
    'setSystemSetting',
    { table: 'global', name: 'device_name', value: 'a; b' },
    { settings: { 'global.device_name': 'a; b' } },
  ],
  [
    'setSystemSetting',
    { name: 'vendor_option', value: '1' },
    { settings: { 'system.vendor_option': '1' } },
  ],
];

test.each(SETTING_CASES)('%s with %j needs no shell', async (actionType, params, expected) => {
  await phone.runAction(actionType, params);

  expect(phone.getState()).toMatchObject(expected);
});

test.each(SHELL_CASES)('%s with %j works through root', async (actionType, params, expected) => {
  phone = await createDeviceTestRuntime({ hasRoot: true });

  await phone.runAction(actionType, params);

  expect(phone.getState()).toMatchObject(expected);
});

test.each([...SETTING_CASES, ...SHELL_CASES])(
  '%s with %j fails when Android ignores it',
  async (actionType, params) => {
    phone = await createDeviceTestRuntime({ hasRoot: true });
    phone.setState({ ignoresChanges: true });

    await expect(phone.runAction(actionType, params)).rejects.toThrow(/didn’t (apply|join)/);
  },
);

test('a switch that needs the shell says so when there is none', async () => {
  await expect(phone.runAction('setAirplaneMode')).rejects.toThrow(/ADB/);
});

test('without a shell, Wi-Fi is switched on the system panel and the log says so', async () => {
  phone.platform.deviceSettings.openSwitchPrompt = async () =>
    phone.device.setSwitch('wifi', false);

  const { run, log } = await phone.runSteps([buildStep('setWifiEnabled', { state: 'off' })]);

  expect(run.status).toBe('ok');
  expect(JSON.stringify(log)).toContain('opened Android’s own prompt');
});

test('an unanswered system panel fails the step', async () => {
  await expect(phone.runAction('setWifiEnabled', { state: 'off' })).rejects.toThrow(
    'wasn’t changed within 30 seconds',
  );
});

test('connectToWifi refuses a password that Android’s prompt cannot take', async () => {
  await expect(
    phone.runAction('connectToWifi', { ssid: 'Cafe', password: 'süßes Café' }),
  ).rejects.toThrow('Join this network once in Android’s settings');
});

test('turning Wi-Fi off succeeds although it ends the shell connection', async () => {
  phone = await createDeviceTestRuntime({ hasRoot: true });
  phone.platform.simulatedShell.addCommandHandler(() => {
    phone.device.setSwitch('wifi', false);
    throw new PlatformError('SHELL_DISCONNECTED', 'The stream closed.');
  });

  expect(await phone.runAction('setWifiEnabled', { state: 'off' })).toBe(false);
});

test('a later run restores the saved settings', async () => {
  const { volumes, settings } = phone.getState();
  await phone.runAction('saveDeviceSettings');
  await phone.runAction('setScreenRotation', { rotation: 'portrait' });
  phone.setState({
    ringerMode: 'silent',
    doNotDisturbMode: 'priority',
    volumes: { ...volumes, media: 0 },
  });

  await phone.runAction('restoreDeviceSettings');

  expect(phone.getState()).toMatchObject({
    ringerMode: 'normal',
    doNotDisturbMode: 'off',
    volumes,
    settings,
  });
});

test('restoring an unknown snapshot fails', async () => {
  await expect(phone.runAction('restoreDeviceSettings', { snapshotName: 'Night' })).rejects.toThrow(
    'No settings are saved as “Night”',
  );
});

test('wakeScreen turns the screen on', async () => {
  phone.setState({ screen: { isOn: false, isLocked: true } });

  await phone.runAction('wakeScreen');

  expect(phone.getState().screen).toEqual({ isOn: true, isLocked: true });
});

test('wakeScreen fails when Android leaves the screen off', async () => {
  phone.setState({ screen: { isOn: false, isLocked: true }, ignoresChanges: true });

  await expect(phone.runAction('wakeScreen')).rejects.toThrow('didn’t apply');
});

test('only a timed screen hold outlasts its run', async () => {
  await phone.runSteps([
    buildStep('keepScreenOn'),
    buildStep('keepScreenOn', { mode: 'duration', durationSeconds: 60 }),
  ]);

  expect(phone.getState().screenHolds).toEqual({ timed: 60_000 });
});

test('a repeated vibration has pauses between its repeats only', async () => {
  await phone.runAction('vibrateDevice', { pattern: 'short', repeatCount: 2 });

  expect(phone.getState().history).toEqual(['Vibration 150 400 150']);
});
