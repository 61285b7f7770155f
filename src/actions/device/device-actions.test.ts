import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';
import { buildStep } from '../../../test/support/test-runtime';
import { sumForegroundMs } from '../../device/app-usage';
import { getDistanceMeters } from '../../device/location';
import { PlatformError } from '../../platform/platform-error';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime();
});

const turnOff = (name) => phone.device.setSwitch(name, false);

describe('communication', () => {
  test.each([
    ['sendSms', { phoneNumber: '+1 (202) 555-0123', text: 'Hi' }, 'SMS to +12025550123: Hi'],
    ['startCall', { phoneNumber: '030 1234' }, 'Call to 0301234'],
    ['dialNumber', { phoneNumber: '*100#' }, 'tel:*100%23'],
    ['composeSms', { phoneNumber: '555 0123' }, 'smsto:5550123'],
    [
      'composeEmail',
      { recipients: 'a@x.org; b@x.org', subject: 'Q&bcc=c@x.org' },
      'mailto:a@x.org,b@x.org?subject=Q%26bcc%3Dc%40x.org',
    ],
    ['setAlarm', { weekdays: ['sunday', 'monday'] }, '"android.intent.extra.alarm.DAYS":[1,2]'],
    ['startTimer', { durationSeconds: 90 }, '"android.intent.extra.alarm.LENGTH":90'],
  ])('%s with %j reaches the phone', async (actionType, params, expected) => {
    await phone.runAction(actionType, params);

    expect(phone.getState().history).toEqual([expect.stringContaining(expected)]);
  });

  test.each([
    ['sendSms', { phoneNumber: 'Anna', text: 'Hi' }, 'isn’t a phone number'],
    ['sendSms', { phoneNumber: '5550123', text: 'x'.repeat(1601) }, 'Nothing was sent'],
    ['sendSms', { phoneNumber: '5550123', text: 'Hi', sim: 'sim2' }, 'no active SIM'],
    ['startCall', { phoneNumber: '*21*5550123#' }, 'isn’t a phone number'],
    [
      'createCalendarEvent',
      { title: 'A', startTime: '2027-01-11', calendarName: 'Holidays' },
      'Choose one of: Personal',
    ],
    [
      'listCalendarEvents',
      { range: 'custom', startTime: '2027-02-02', endTime: '2027-02-01' },
      'must be later',
    ],
    ['deleteCalendarEvent', { eventId: '99' }, 'No calendar event'],
  ])('%s refuses bad input (case %#)', async (actionType, params, message) => {
    await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
  });

  test('an SMS that the network refuses fails the step', async () => {
    phone.setState({ hasSignal: false });

    await expect(
      phone.runAction('sendSms', { phoneNumber: '5550123', text: 'Hi' }),
    ).rejects.toThrow('couldn’t be sent');
  });

  test.each(['composeSms', 'composeEmail', 'setAlarm', 'startTimer', 'getClipboardText'])(
    '%s fails when Android blocks its activity',
    async (actionType) => {
      phone.environment.conditions.setState({
        isAppInForeground: false,
        permissionStatuses: { overlay: 'denied' },
      });

      await expect(phone.runAction(actionType)).rejects.toThrow('Display over other apps');
    },
  );

  test('a new contact can be found by name', async () => {
    await phone.runAction('createContact', { name: 'Anna Berg', phoneNumber: '555 0123' });

    expect(await phone.runAction('findContacts', { query: 'anna' })).toMatchObject([
      { name: 'Anna Berg', phone: '5550123', email: '' },
    ]);
  });

  test('a number is not saved twice', async () => {
    await phone.runAction('createContact', { name: 'Anna', phoneNumber: '555 0123' });

    await expect(
      phone.runAction('createContact', { name: 'A.', phoneNumber: '555-0123' }),
    ).rejects.toThrow('already saved for Anna');
  });

  test('an all-day event belongs to its own day only, west of UTC too', async () => {
    phone.clock.timeZone = 'America/Los_Angeles';
    await phone.runAction('createCalendarEvent', {
      title: 'Trip',
      startTime: '2027-01-12',
      isAllDay: true,
    });

    expect(await phone.runAction('listCalendarEvents', { range: 'today' })).toEqual([]);
    expect(await phone.runAction('listCalendarEvents', { range: 'tomorrow' })).toMatchObject([
      { start: '2027-01-12T00:00:00-08:00', calendar: 'Personal' },
    ]);
  });

  test('deleting a repeating event keeps its other occurrences', async () => {
    await phone.runAction('createCalendarEvent', { title: 'Gym', startTime: '2027-01-11T18:00' });
    const first = { ...phone.getState().calendarEvents[0], isRepeating: true };
    const second = {
      ...first,
      startEpochMs: first.startEpochMs + 86_400_000,
      endEpochMs: first.endEpochMs + 86_400_000,
    };
    phone.setState({ calendarEvents: [first, second] });
    const [{ id }] = await phone.runAction('listCalendarEvents', { range: 'today' });

    await phone.runAction('deleteCalendarEvent', { eventId: id });

    expect(phone.getState().calendarEvents).toEqual([second]);
  });

  test('getNextAlarm gives the local time', async () => {
    phone.setState({ nextAlarmEpochMs: Date.parse('2027-01-12T06:00:00Z') });

    expect((await phone.runAction('getNextAlarm')).time).toBe('2027-01-12T07:00:00+01:00');
  });
});

describe('clipboard', () => {
  test('copied text is read back unchanged', async () => {
    await phone.runAction('setClipboardText', { text: 'Привет 😀' });

    expect(await phone.runAction('getClipboardText')).toBe('Привет 😀');
  });

  test('clearClipboard empties it', async () => {
    phone.setState({ clipboardText: 'secret' });

    await phone.runAction('clearClipboard');

    expect(phone.getState().clipboardText).toBe('');
  });

  test('text over the limit is refused', async () => {
    await expect(
      phone.runAction('setClipboardText', { text: '{{long}}' }, { long: 'x'.repeat(200_001) }),
    ).rejects.toThrow('holds up to');
  });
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

describe('settings', () => {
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
    phone.platform.deviceSettings.openSwitchPrompt = async () => turnOff('wifi');

    const { run, log } = await phone.runSteps([buildStep('setWifiEnabled', { state: 'off' })]);

    expect(run.status).toBe('ok');
    expect(JSON.stringify(log)).toContain('opened Android’s own prompt');
  });

  test('an unanswered system panel fails the step', async () => {
    await expect(phone.runAction('setWifiEnabled', { state: 'off' })).rejects.toThrow(
      'wasn’t changed within 30 seconds',
    );
  });

  test('turning Wi-Fi off succeeds although it ends the shell connection', async () => {
    phone = await createDeviceTestRuntime({ hasRoot: true });
    phone.platform.simulatedShell.addCommandHandler(() => {
      turnOff('wifi');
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
    await expect(
      phone.runAction('restoreDeviceSettings', { snapshotName: 'Night' }),
    ).rejects.toThrow('No settings are saved as “Night”');
  });

  test('wakeScreen turns the screen on', async () => {
    phone.setState({ screen: { isOn: false, isLocked: true } });

    await phone.runAction('wakeScreen');

    expect(phone.getState().screen).toEqual({ isOn: true, isLocked: true });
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
});

describe('queries', () => {
  test.each([
    ['getDisplayInfo', {}, { orientation: 'portrait', brightnessPercent: 50, timeoutSeconds: 30 }],
    ['getNetworkStatus', {}, { type: 'wifi', isOnline: true, isAirplaneMode: false }],
    ['getWifiInfo', {}, { ssid: 'Home', signalPercent: 96 }],
    [
      'scanWifiNetworks',
      {},
      [
        { ssid: 'Home', isSecured: true },
        { ssid: 'Cafe', isSecured: false },
      ],
    ],
    ['listBluetoothDevices', { selection: 'connected' }, []],
    ['getCarrierInfo', {}, { countryCode: 'DE', isMobileDataEnabled: true }],
    ['getDataUsage', { period: 'yesterday' }, { receivedMb: 86.4, totalMb: 87.4 }],
    ['getDeviceInfo', {}, { apiLevel: 36 }],
    ['getBatteryStatus', {}, { level: 80, isPluggedIn: false }],
    ['getStorageStatus', {}, { usedGb: 96, freePercent: 25 }],
    ['getMemoryStatus', {}, { freeGb: 3, isLow: false }],
    ['getUptime', {}, { bootTime: '2027-01-11T08:00:00+01:00' }],
    ['getLocaleInfo', {}, { language: 'en', countryCode: 'US', timeZone: 'Europe/Berlin' }],
    ['getAppUsage', { app: 'com.example.unused' }, [{ minutes: 0 }]],
    ['readSensor', { sensor: 'acceleration' }, { value: 9.81, z: 9.81 }],
    ['getLocation', {}, { latitude: 52.52, longitude: 13.405 }],
    ['getRingerMode', {}, 'normal'],
    ['getSystemSetting', { name: 'screen_off_timeout' }, '30000'],
    ['isScreenLocked', {}, false],
    ['isInsideGeofence', { center: '52.521, 13.405' }, true],
    ['isInsideGeofence', { center: { latitude: 52.522, longitude: 13.405 } }, false],
  ])('%s with %j describes the phone', async (actionType, params, expected) => {
    expect({ output: await phone.runAction(actionType, params) }).toMatchObject({
      output: expected,
    });
  });

  test.each([
    ['getWifiInfo', 'location', 'Turn location on'],
    ['getLocation', 'location', 'Location is off'],
    ['scanWifiNetworks', 'wifi', 'Wi-Fi is off'],
    ['listBluetoothDevices', 'bluetooth', 'Bluetooth is off'],
  ])('%s fails while %s is off', async (actionType, switchName, message) => {
    turnOff(switchName);

    await expect(phone.runAction(actionType)).rejects.toThrow(message);
  });

  test('a missing sensor fails the step', async () => {
    phone.setState({ sensorValues: {} });

    await expect(phone.runAction('readSensor', { sensor: 'pressure' })).rejects.toThrow(
      'pressure sensor',
    );
  });

  test('a fix that is less accurate than the radius decides nothing', async () => {
    phone.setState({ location: { ...phone.getState().location, accuracyMeters: 1500 } });

    await expect(phone.runAction('isInsideGeofence', { center: '52.52, 13.405' })).rejects.toThrow(
      'No position accurate to 150 m',
    );
  });

  test('a dry run does not read private state', async () => {
    phone.setState({ clipboardText: 'private' });

    const { variables } = await phone.runSteps(
      [buildStep('getClipboardText', { outputName: 'text' })],
      { isDry: true },
    );

    expect(variables.text).toBe('Copied text');
  });

  test('a distance across the antimeridian takes the short way', () => {
    expect(
      getDistanceMeters({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
    ).toBeCloseTo(111_195, 0);
  });

  test.each([
    [
      'clips a session to the range',
      [
        ['resumed', 'A', 0],
        ['paused', 'A', 150],
      ],
      50,
    ],
    [
      'counts overlapping activities once',
      [
        ['resumed', 'A', 110],
        ['resumed', 'B', 120],
        ['paused', 'A', 130],
        ['paused', 'B', 140],
      ],
      30,
    ],
    ['ends an open session with the range', [['resumed', 'A', 190]], 10],
    [
      'ends a session at shutdown',
      [
        ['resumed', 'A', 100],
        ['shutdown', '', 120],
      ],
      20,
    ],
  ])('screen time %s', (_name, rows, expectedMs) => {
    const events = rows.map(([type, activityName, epochMs]) => ({
      packageName: 'app',
      type,
      activityName,
      epochMs,
    }));

    expect(sumForegroundMs(events, 100, 200).get('app')).toBe(expectedMs);
  });
});
