import { round } from 'es-toolkit';
import { sumForegroundMs } from '../../device/app-usage';
import { foldText } from '../../device/notification-filter';
import { UserError } from '../../i18n/user-error';
import { formatDateTime } from '../../macro/values/date-time';
import { createTable } from '../../macro/values/table';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineTimeoutParam, makeOptional } from '../params';
import { defineAppParam } from '../ui/screen-params';
import { definePeriodParam, getPeriodRange } from './device-params';

/** How far before a period the usage events are read, to find a session that was already open. */
const USAGE_LOOKBACK_MS = 12 * 3_600_000;
export const MOCK_BATTERY = {
  level: 80,
  powerSource: 'ac',
  isCharging: true,
  temperatureCelsius: 28.5,
};
const MOCK_APP_USAGE = { appName: 'Chat', minutes: 42.5, packageName: 'com.example.chat' };

/** In decimal gigabytes, as Android's own settings count. */
function describeCapacity({
  totalBytes,
  freeBytes,
}: {
  totalBytes: number;
  freeBytes: number;
}): Record<string, number> {
  return {
    totalGb: round(totalBytes / 1e9, 2),
    freeGb: round(freeBytes / 1e9, 2),
    usedGb: round((totalBytes - freeBytes) / 1e9, 2),
    freePercent: Math.round((freeBytes * 100) / totalBytes),
  };
}

const getDeviceInfo = defineAction({
  type: 'getDeviceInfo',
  icon: 'info',
  params: {},
  effects: ['deviceInformation'],
  output: {
    type: 'json',
    defaultName: 'device',
    mock: {
      name: 'My phone',
      manufacturer: 'Google',
      brand: 'google',
      model: 'Pixel 9',
      androidVersion: '16',
      apiLevel: 36,
      securityPatch: '2026-12-05',
      isTablet: false,
      appVersion: '1.0.0',
    },
  },
  example: {},
  executeStep: (_params, { deviceInformation }) => deviceInformation.getDeviceInfo(),
});

const getBatteryStatus = defineAction({
  type: 'getBatteryStatus',
  icon: 'battery-medium',
  params: {},
  effects: ['deviceEvents', 'deviceSettings'],
  output: {
    type: 'json',
    defaultName: 'battery',
    mock: { ...MOCK_BATTERY, isPluggedIn: true, isSaverOn: false },
  },
  suggestedNextTypes: ['evaluateCondition', 'showNotification'],
  example: {},
  async executeStep(_params, { deviceEvents, deviceSettings }) {
    const battery = await deviceEvents.getState('battery');
    return {
      ...battery,
      isPluggedIn: battery.powerSource !== 'none',
      isSaverOn: await deviceSettings.isSwitchOn('batterySaver'),
    };
  },
});

const getStorageStatus = defineAction({
  type: 'getStorageStatus',
  icon: 'hard-drive',
  params: {},
  effects: ['deviceStatus'],
  output: {
    type: 'json',
    defaultName: 'storage',
    mock: { totalGb: 128, freeGb: 32, usedGb: 96, freePercent: 25 },
  },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  executeStep: async (_params, { deviceStatus }) =>
    describeCapacity(await deviceStatus.getStorageStatus()),
});

const getMemoryStatus = defineAction({
  type: 'getMemoryStatus',
  icon: 'memory-stick',
  params: {},
  effects: ['deviceStatus'],
  output: {
    type: 'json',
    defaultName: 'memory',
    mock: { totalGb: 8, freeGb: 3, usedGb: 5, freePercent: 38, isLow: false },
  },
  example: {},
  async executeStep(_params, { deviceStatus }) {
    const memory = await deviceStatus.getMemoryStatus();
    return { ...describeCapacity(memory), isLow: memory.isLow };
  },
});

const getUptime = defineAction({
  type: 'getUptime',
  icon: 'power',
  params: {},
  effects: ['deviceStatus'],
  output: {
    type: 'json',
    defaultName: 'uptime',
    mock: { seconds: 93_600, hours: 26, bootTime: '2027-01-10T08:00:00+01:00' },
  },
  example: {},
  async executeStep(_params, { deviceStatus, clock }) {
    const uptimeMs = await deviceStatus.getUptimeMs();
    return {
      seconds: Math.floor(uptimeMs / 1000),
      hours: round(uptimeMs / 3_600_000, 1),
      bootTime: formatDateTime(clock.getEpochMs() - uptimeMs, clock.getTimeZone()),
    };
  },
});

const getLocaleInfo = defineAction({
  type: 'getLocaleInfo',
  icon: 'languages',
  params: {},
  effects: ['deviceStatus'],
  output: {
    type: 'json',
    defaultName: 'locale',
    mock: {
      locale: 'en-US',
      language: 'en',
      countryCode: 'US',
      locales: ['en-US'],
      uses24HourClock: false,
      timeZone: 'America/New_York',
    },
  },
  example: {},
  async executeStep(_params, { deviceStatus, clock }) {
    const info = await deviceStatus.getLocaleInfo();
    const locale = info.locales[0] ?? '';
    const [language = '', ...subtags] = locale.split('-');
    return {
      ...info,
      locale,
      language,
      countryCode: subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? '',
      timeZone: clock.getTimeZone(),
    };
  },
});

const getAppUsage = defineAction({
  type: 'getAppUsage',
  icon: 'chart-pie',
  params: {
    period: definePeriodParam(['today', 'yesterday', 'last7Days']),
    app: makeOptional(defineAppParam()),
  },
  effects: ['deviceStatus'],
  permissions: ['usageAccess'],
  output: { type: 'table', defaultName: 'appUsage', mock: [MOCK_APP_USAGE] },
  suggestedNextTypes: ['evaluateCondition', 'showNotification'],
  example: { period: 'today' },
  async executeStep({ period, app }, { deviceStatus, clock }) {
    const [startMs, endMs] = getPeriodRange(period, clock);
    const totals = sumForegroundMs(
      await deviceStatus.listUsageEvents(startMs - USAGE_LOOKBACK_MS, endMs),
      startMs,
      endMs,
    );
    const rows = await Promise.all(
      [...totals]
        .sort(([, leftMs], [, rightMs]) => rightMs - leftMs)
        .map(async ([packageName, durationMs]) => ({
          appName: await deviceStatus.getAppName(packageName),
          minutes: round(durationMs / 60_000, 1),
          packageName,
        })),
    );
    if (!app) {
      return createTable(Object.keys(MOCK_APP_USAGE), rows);
    }
    // An unused app gets a row too, so that a condition can read its minutes.
    const row = rows.find(({ appName, packageName }) =>
      [appName, packageName].map(foldText).includes(foldText(app)),
    );
    return createTable(Object.keys(MOCK_APP_USAGE), [
      row ?? { appName: await deviceStatus.getAppName(app), minutes: 0, packageName: app },
    ]);
  },
});

const readSensor = defineAction({
  type: 'readSensor',
  icon: 'gauge',
  params: {
    sensor: defineChoiceParam({
      options: ['light', 'proximity', 'acceleration', 'pressure', 'steps'],
    }),
    timeoutSeconds: defineTimeoutParam({ isAdvanced: true }),
  },
  effects: ['sensors'],
  permissions: ({ sensor }) => (sensor === 'steps' ? ['activityRecognition'] : []),
  output: { type: 'json', defaultName: 'reading', mock: { value: 320, x: 0, y: 0, z: 9.81 } },
  suggestedNextTypes: ['evaluateCondition'],
  example: { sensor: 'light' },
  async executeStep({ sensor, timeoutSeconds }, { sensors }): Promise<Record<string, number>> {
    const values = await sensors.readSensor(sensor, timeoutSeconds * 1000);
    if (!values) {
      throw new UserError('device.error.sensorSilent');
    }
    const [x = 0, y = 0, z = 0] = values.map((value) => round(value, 2));
    return sensor === 'acceleration'
      ? { value: round(Math.hypot(x, y, z), 2), x, y, z }
      : { value: x };
  },
});

export const statusActions = [
  getDeviceInfo,
  getBatteryStatus,
  getStorageStatus,
  getMemoryStatus,
  getUptime,
  getLocaleInfo,
  getAppUsage,
  readSensor,
];
