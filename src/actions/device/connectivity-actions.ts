import { clamp, round } from 'es-toolkit';
import { pollUntil } from '../../device/device-waits';
import { ignoreDisconnection, PROMPT_TIMEOUT_MS } from '../../device/setting-changes';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import type { DeviceSettings } from '../../platform/device-settings';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineSecretParam,
  defineTextParam,
  defineTimeoutParam,
} from '../params';
import { defineSwitchAction } from './define-switch-action';
import { definePeriodParam, getPeriodRange } from './device-params';

export const MOCK_NETWORK = {
  type: 'wifi',
  isOnline: true,
  isMetered: false,
  isVpn: false,
  isWifiConnected: true,
  ssid: 'Home',
};
const MOCK_SCAN_RESULT = {
  ssid: 'Home',
  bssid: '02:00:5e:10:00:01',
  signalDbm: -52,
  signalPercent: 96,
  frequencyMhz: 5180,
  isSecured: true,
};
const MOCK_BLUETOOTH_DEVICE = { name: 'Car', address: '00:11:22:33:44:55', isConnected: true };

/** −100 dBm and below is 0%, −50 dBm and above is 100%. */
function getSignalPercent(signalDbm: number): number {
  return clamp(2 * (signalDbm + 100), 0, 100);
}

/** Android hides the names of Wi-Fi networks while location is off. */
export async function assertLocationOn(deviceSettings: DeviceSettings): Promise<void> {
  if (!(await deviceSettings.isSwitchOn('location'))) {
    throw new UserError('device.error.wifiNeedsLocation');
  }
}

async function assertWifiOn(deviceSettings: DeviceSettings): Promise<void> {
  if (!(await deviceSettings.isSwitchOn('wifi'))) {
    throw new UserError('device.error.wifiOff');
  }
}

const getNetworkStatus = defineAction({
  type: 'getNetworkStatus',
  icon: 'network',
  params: {},
  effects: ['deviceEvents', 'deviceSettings'],
  output: {
    type: 'json',
    defaultName: 'network',
    mock: { ...MOCK_NETWORK, isAirplaneMode: false },
  },
  suggestedNextTypes: ['evaluateCondition', 'waitForNetwork'],
  example: {},
  executeStep: async (_params, { deviceEvents, deviceSettings }) => ({
    ...(await deviceEvents.getState('network')),
    isAirplaneMode: await deviceSettings.isSwitchOn('airplaneMode'),
  }),
});

const getWifiInfo = defineAction({
  type: 'getWifiInfo',
  icon: 'wifi',
  params: { readsName: defineBooleanParam({ defaultValue: true }) },
  effects: ['deviceStatus', 'deviceSettings'],
  permissions: ({ readsName }) => (readsName === false ? [] : ['location', 'backgroundLocation']),
  output: {
    type: 'json',
    defaultName: 'wifi',
    mock: {
      isEnabled: true,
      isConnected: true,
      ssid: 'Home',
      bssid: '02:00:5e:10:00:01',
      signalDbm: -52,
      signalPercent: 96,
      frequencyMhz: 5180,
      linkSpeedMbps: 866,
      ipAddress: '192.168.1.23',
    },
  },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  async executeStep({ readsName }, { deviceStatus, deviceSettings }) {
    const connection = await deviceStatus.getWifiConnection();
    if (connection && readsName) {
      await assertLocationOn(deviceSettings);
    }
    return {
      isEnabled: await deviceSettings.isSwitchOn('wifi'),
      isConnected: connection !== null,
      ...(connection ?? {
        ssid: null,
        bssid: null,
        signalDbm: null,
        frequencyMhz: null,
        linkSpeedMbps: null,
        ipAddress: null,
      }),
      signalPercent: connection ? getSignalPercent(connection.signalDbm) : 0,
    };
  },
});

const scanWifiNetworks = defineAction({
  type: 'scanWifiNetworks',
  icon: 'radar',
  params: {},
  effects: ['deviceStatus', 'deviceSettings'],
  permissions: ['location', 'backgroundLocation'],
  output: { type: 'table', defaultName: 'wifiNetworks', mock: [MOCK_SCAN_RESULT] },
  suggestedNextTypes: ['connectToWifi'],
  example: {},
  async executeStep(_params, { deviceStatus, deviceSettings, signal, log }) {
    await assertWifiOn(deviceSettings);
    await assertLocationOn(deviceSettings);
    const { isFresh, results } = await deviceStatus.scanWifi(signal);
    if (!isFresh) {
      log.addMessage(translate('device.log.scanThrottled'));
    }
    const rows = results
      .map(({ capabilities, ...result }) => ({
        ...result,
        signalPercent: getSignalPercent(result.signalDbm),
        isSecured: /PSK|SAE|EAP|WEP/.test(capabilities),
      }))
      .sort((left, right) => right.signalDbm - left.signalDbm);
    return createTable(Object.keys(MOCK_SCAN_RESULT), rows);
  },
});

const connectToWifi = defineAction({
  type: 'connectToWifi',
  icon: 'wifi-cog',
  params: {
    ssid: defineTextParam({ labelKey: 'device.param.ssid' }),
    security: defineChoiceParam({ options: ['wpa2', 'wpa3', 'open'] }),
    password: defineSecretParam({ isVisible: ({ security }) => security !== 'open' }),
    timeoutSeconds: defineTimeoutParam({ defaultValue: 30, isAdvanced: true }),
  },
  effects: ['deviceEvents', 'deviceSettings', 'privilegedShell'],
  permissions: ['location', 'backgroundLocation'],
  suggestedNextTypes: ['waitForNetwork'],
  example: { ssid: 'Cafe', security: 'open' },
  async executeStep(
    { ssid, security, password, timeoutSeconds },
    { deviceEvents, deviceSettings, privilegedShell, clock, log, run },
  ) {
    const isConnected = async (): Promise<boolean> =>
      (await deviceEvents.getState('network')).ssid === ssid;
    await assertWifiOn(deviceSettings);
    await assertLocationOn(deviceSettings);
    if (await isConnected()) {
      return;
    }
    const passwords = security === 'open' ? [] : [password];
    passwords.forEach((secret) => run.registerSecret(secret));
    let timeoutMs = timeoutSeconds * 1000;
    if (await privilegedShell.isAvailable()) {
      await privilegedShell
        .runCommand(['cmd', 'wifi', 'connect-network', ssid, security, ...passwords])
        .catch(ignoreDisconnection);
    } else {
      // WifiNetworkSuggestion throws for a passphrase that is not ASCII.
      if (passwords.some((secret) => /[^ -~]/.test(secret))) {
        throw new UserError('device.error.wifiPasswordCharacters');
      }
      await deviceSettings.openWifiPrompt(ssid, security, passwords[0] ?? '');
      log.addMessage(translate('device.log.promptOpened'));
      timeoutMs += PROMPT_TIMEOUT_MS;
    }
    if (!(await pollUntil(clock, timeoutMs, isConnected))) {
      throw new UserError('device.error.wifiNotJoined', { ssid });
    }
  },
});

const listBluetoothDevices = defineAction({
  type: 'listBluetoothDevices',
  icon: 'bluetooth-connected',
  params: { selection: defineChoiceParam({ options: ['paired', 'connected'] }) },
  effects: ['deviceStatus'],
  permissions: ['bluetooth'],
  output: { type: 'table', defaultName: 'bluetoothDevices', mock: [MOCK_BLUETOOTH_DEVICE] },
  example: { selection: 'connected' },
  async executeStep({ selection }, { deviceStatus }) {
    const devices = await deviceStatus.listBluetoothDevices();
    return createTable(
      Object.keys(MOCK_BLUETOOTH_DEVICE),
      devices.filter(({ isConnected }) => selection === 'paired' || isConnected),
    );
  },
});

const getCarrierInfo = defineAction({
  type: 'getCarrierInfo',
  icon: 'radio-tower',
  params: {},
  effects: ['deviceStatus', 'deviceSettings'],
  output: {
    type: 'json',
    defaultName: 'carrier',
    mock: {
      name: 'Example Mobile',
      simName: 'Example Mobile',
      countryCode: 'DE',
      isSimReady: true,
      isRoaming: false,
      signalLevel: 3,
      isMobileDataEnabled: true,
    },
  },
  suggestedNextTypes: ['evaluateCondition', 'setMobileDataEnabled'],
  example: {},
  executeStep: async (_params, { deviceStatus, deviceSettings }) => ({
    ...(await deviceStatus.getCarrierInfo()),
    isMobileDataEnabled: await deviceSettings.isSwitchOn('mobileData'),
  }),
});

const getDataUsage = defineAction({
  type: 'getDataUsage',
  icon: 'chart-column',
  params: {
    network: defineChoiceParam({ options: ['mobile', 'wifi'] }),
    period: definePeriodParam(['thisMonth', 'today', 'yesterday', 'last7Days']),
  },
  effects: ['deviceStatus'],
  permissions: ['usageAccess'],
  output: {
    type: 'json',
    defaultName: 'dataUsage',
    mock: { receivedMb: 1840.5, sentMb: 212.3, totalMb: 2052.8 },
  },
  suggestedNextTypes: ['evaluateCondition'],
  example: { network: 'mobile', period: 'thisMonth' },
  async executeStep({ network, period }, { deviceStatus, clock }) {
    const { receivedBytes, sentBytes } = await deviceStatus.getDataUsage(
      network,
      ...getPeriodRange(period, clock),
    );
    return {
      receivedMb: round(receivedBytes / 1e6, 1),
      sentMb: round(sentBytes / 1e6, 1),
      totalMb: round((receivedBytes + sentBytes) / 1e6, 1),
    };
  },
});

export const connectivityActions = [
  getNetworkStatus,
  getWifiInfo,
  scanWifiNetworks,
  defineSwitchAction('setWifiEnabled', 'wifi', {
    icon: 'wifi-off',
    suggestedNextTypes: ['waitForNetwork'],
  }),
  connectToWifi,
  defineSwitchAction('setMobileDataEnabled', 'mobileData', { icon: 'signal', privilege: 'shell' }),
  defineSwitchAction('setAirplaneMode', 'airplaneMode', { icon: 'plane', privilege: 'shell' }),
  defineSwitchAction('setBluetoothEnabled', 'bluetooth', {
    icon: 'bluetooth',
    permissions: ['bluetooth'],
  }),
  listBluetoothDevices,
  defineSwitchAction('setNfcEnabled', 'nfc', { icon: 'nfc', privilege: 'shell' }),
  defineSwitchAction('setAutoSync', 'autoSync', { icon: 'refresh-cw' }),
  getCarrierInfo,
  getDataUsage,
];
