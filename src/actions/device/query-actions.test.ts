import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';
import { buildStep } from '../../../test/support/test-runtime';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime();
});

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
  phone.device.setSwitch(switchName, false);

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
