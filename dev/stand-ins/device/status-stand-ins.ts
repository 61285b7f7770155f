import type {
  DeviceInformation,
  DeviceStatus,
  LocationFix,
  Positioning,
} from '../../../src/platform/device-status';
import { PlatformError } from '../../../src/platform/platform-error';
import type { DeviceSimulator } from './device-simulator';

const ACCESS_POINT = { bssid: '02:00:5e:10:00:01', signalDbm: -52, frequencyMhz: 5180 };

export function createDeviceStatus(device: DeviceSimulator): DeviceStatus {
  const { getState } = device.state;
  return {
    getDisplayInfo: async () => ({
      width: 1080,
      height: 2400,
      densityDpi: 420,
      refreshRate: 120,
      rotationDegrees: 0,
    }),
    async getWifiConnection() {
      const { isWifiConnected, ssid } = device.getStates().network;
      return isWifiConnected
        ? { ...ACCESS_POINT, ssid, linkSpeedMbps: 866, ipAddress: '192.168.1.23' }
        : null;
    },
    scanWifi: async () => ({
      isFresh: true,
      results: [
        {
          ssid: 'Cafe',
          bssid: '02:00:5e:10:00:02',
          signalDbm: -78,
          frequencyMhz: 2437,
          capabilities: '[ESS]',
        },
        { ...ACCESS_POINT, ssid: 'Home', capabilities: '[WPA2-PSK-CCMP][ESS]' },
      ],
    }),
    async listBluetoothDevices() {
      if (!getState().switches.bluetooth) {
        throw new PlatformError('BLUETOOTH_OFF', 'The Bluetooth adapter is disabled.');
      }
      return getState().bluetoothDevices;
    },
    getCarrierInfo: async () => ({
      name: 'Example Mobile',
      simName: 'Example Mobile',
      countryCode: 'DE',
      isSimReady: true,
      isRoaming: false,
      signalLevel: getState().hasSignal ? 3 : 0,
    }),
    // 1 byte received for each millisecond of the range, so that a test can tell the range.
    getDataUsage: async (_network, startEpochMs, endEpochMs) => ({
      receivedBytes: endEpochMs - startEpochMs,
      sentBytes: 1e6,
    }),
    getStorageStatus: async () => ({ totalBytes: 128e9, freeBytes: 32e9 }),
    getMemoryStatus: async () => ({ totalBytes: 8e9, freeBytes: 3e9, isLow: false }),
    getUptimeMs: async () => 7_200_000 + device.environment.clock.getElapsedMs(),
    getLocaleInfo: async () => ({ locales: ['en-US', 'de-DE'], uses24HourClock: true }),
    listUsageEvents: async (startEpochMs, endEpochMs) =>
      getState().usageEvents.filter(
        ({ epochMs }) => epochMs >= startEpochMs && epochMs < endEpochMs,
      ),
    getAppName: async (packageName) => packageName.split('.').at(-1) ?? packageName,
    async readSensor(name) {
      const values = getState().sensorValues[name];
      if (!values) {
        throw new PlatformError('HARDWARE_MISSING', `${name} sensor`);
      }
      return values;
    },
  };
}

export const deviceInformation: DeviceInformation = {
  getDeviceInfo: async () => ({
    name: 'Simulated phone',
    manufacturer: 'Example',
    brand: 'example',
    model: 'Preview 1',
    androidVersion: '16',
    apiLevel: 36,
    securityPatch: '2026-12-05',
    isTablet: false,
    appVersion: '1.0.0',
  }),
};

export function createPositioning({ state }: DeviceSimulator): Positioning {
  function getFix(): LocationFix {
    if (!state.getState().switches.location) {
      throw new PlatformError('LOCATION_OFF', 'Location is disabled.');
    }
    return state.getState().location;
  }

  return {
    listRecentFixes: async () => [getFix()],
    waitForFix: (maxAccuracyMeters, signal) =>
      new Promise((resolve, reject) => {
        const fix = getFix();
        if (fix.accuracyMeters <= maxAccuracyMeters) {
          resolve({ ...fix, ageMs: 0 });
        }
        signal.addEventListener('abort', () =>
          reject(new PlatformError('CANCELLED', 'The signal was aborted.')),
        );
      }),
  };
}
