// Failures that only Android can cause, injected as the codes that src/platform documents.
import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';
import { PlatformError } from '../../platform/platform-error';

let phone;
beforeAll(async () => {
  phone = await createDeviceTestRuntime();
});
afterEach(() => jest.restoreAllMocks());

function rejectCall(callName, code) {
  const [serviceName, methodName] = callName.split('.');
  jest
    .spyOn(phone.platform[serviceName], methodName)
    .mockRejectedValue(new PlatformError(code, 'Injected failure'));
}

test.each([
  [
    'showNotification',
    { title: 'Hi' },
    'macroNotifications.showNotification',
    'NOTIFICATIONS_BLOCKED',
    'turned off for Tapwren',
  ],
  [
    'listNotifications',
    {},
    'notificationAccess.listNotifications',
    'NOTIFICATION_LISTENER_UNAVAILABLE',
    'off and on again',
  ],
  [
    'dialNumber',
    { phoneNumber: '5550123' },
    'communication.startActivity',
    'NO_MATCHING_APP',
    'No installed app',
  ],
  [
    'findContacts',
    { query: 'Anna' },
    'communication.findContacts',
    'PERMISSION_DENIED',
    'a permission is missing',
  ],
  ['getDataUsage', {}, 'deviceStatus.getDataUsage', 'PERMISSION_DENIED', 'a permission is missing'],
  ['getAppUsage', {}, 'deviceStatus.listUsageEvents', 'HARDWARE_MISSING', 'doesn’t have what'],
  ['vibrateDevice', {}, 'deviceHardware.startVibration', 'HARDWARE_MISSING', 'doesn’t have what'],
  ['getCarrierInfo', {}, 'deviceStatus.getCarrierInfo', 'HARDWARE_MISSING', 'doesn’t have what'],
  ['getBatteryStatus', {}, 'deviceEventSources.getState', 'HARDWARE_MISSING', 'doesn’t have what'],
  [
    'getSystemSetting',
    { name: 'vendor_option' },
    'deviceSettings.getSetting',
    'SETTING_PROTECTED',
    'set up ADB or root',
  ],
])(
  '%s with %j explains that %s rejects with %s',
  async (actionType, params, callName, code, message) => {
    rejectCall(callName, code);

    await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
  },
);

test.each([
  ['cancelNotification', { target: 'all' }, 'macroNotifications.cancelAllNotifications'],
  ['clearClipboard', {}, 'clipboard.clearContent'],
  ['keepScreenOn', { mode: 'duration' }, 'deviceHardware.holdScreenOn'],
  ['getNextAlarm', {}, 'communication.getNextAlarm'],
  ['getDisplayInfo', {}, 'deviceStatus.getDisplayInfo'],
  ['isScreenLocked', {}, 'deviceEventSources.getState'],
  ['getNetworkStatus', {}, 'deviceEventSources.getState'],
  ['getRingerMode', {}, 'deviceSettings.getRingerMode'],
  ['getDeviceInfo', {}, 'deviceInformation.getDeviceInfo'],
  ['getStorageStatus', {}, 'deviceStatus.getStorageStatus'],
  ['getMemoryStatus', {}, 'deviceStatus.getMemoryStatus'],
  ['getUptime', {}, 'deviceStatus.getUptimeMs'],
  ['getLocaleInfo', {}, 'deviceStatus.getLocaleInfo'],
])('%s with %j reports an unexpected error of %s', async (actionType, params, callName) => {
  rejectCall(callName, 'NATIVE_ERROR');

  await expect(phone.runAction(actionType, params)).rejects.toThrow('Injected failure');
});

test('saveDeviceSettings stores no partial snapshot when a setting cannot be read', async () => {
  rejectCall('volumeControl.getVolume', 'NATIVE_ERROR');
  await expect(phone.runAction('saveDeviceSettings')).rejects.toThrow('Injected failure');

  await expect(phone.runAction('restoreDeviceSettings')).rejects.toThrow('No settings are saved');
});

test('showNotification fails when Android drops it for the number that are showing', async () => {
  phone.setState({
    macroNotifications: Array.from({ length: 50 }, (_, index) => ({ id: `earlier-${index}` })),
  });

  await expect(phone.runAction('showNotification', { title: 'Hi' })).rejects.toThrow('too many');
});

test('a notification that is dismissed at once is no failure', async () => {
  jest.spyOn(phone.platform.macroNotifications, 'listNotificationIds').mockResolvedValue([]);

  expect(await phone.runAction('showNotification', { title: 'Hi', notificationId: 'a' })).toBe('a');
});
