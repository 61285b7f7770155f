import type { DeviceInformation, DeviceStatus, Positioning } from '../../platform/device-status';
import { callCancellable } from '../call-cancellable';
import NativeConnectivity from '../specs/NativeConnectivity';
import NativeDeviceStatus from '../specs/NativeDeviceStatus';
import NativeSensors from '../specs/NativeSensors';

export const androidDeviceStatus: DeviceStatus = {
  getWifiConnection: () => NativeConnectivity.getWifiConnection(),
  scanWifi: (signal) =>
    callCancellable(
      signal,
      (requestId) => NativeConnectivity.scanWifi(requestId),
      (requestId) => NativeConnectivity.cancelRequest(requestId),
    ),
  listBluetoothDevices: () => NativeConnectivity.listBluetoothDevices(),
  getCarrierInfo: () => NativeConnectivity.getCarrierInfo(),
  getDataUsage: (network, startEpochMs, endEpochMs) =>
    NativeConnectivity.getDataUsage(network, startEpochMs, endEpochMs),
  getDisplayInfo: () => NativeDeviceStatus.getDisplayInfo(),
  getStorageStatus: () => NativeDeviceStatus.getStorageStatus(),
  getMemoryStatus: () => NativeDeviceStatus.getMemoryStatus(),
  getUptimeMs: () => NativeDeviceStatus.getUptimeMs(),
  getLocaleInfo: () => NativeDeviceStatus.getLocaleInfo(),
  listUsageEvents: (startEpochMs, endEpochMs) =>
    NativeDeviceStatus.listUsageEvents(startEpochMs, endEpochMs),
  getAppName: (packageName) => NativeDeviceStatus.getAppName(packageName),
  readSensor: (name, signal) =>
    callCancellable(
      signal,
      (requestId) => NativeSensors.readSensor(requestId, name),
      (requestId) => NativeSensors.cancelRequest(requestId),
    ),
};

export const androidPositioning: Positioning = {
  listRecentFixes: () => NativeSensors.listRecentFixes(),
  waitForFix: (maxAccuracyMeters, signal) =>
    callCancellable(
      signal,
      (requestId) => NativeSensors.waitForFix(requestId, maxAccuracyMeters),
      (requestId) => NativeSensors.cancelRequest(requestId),
    ),
};

export const androidDeviceInformation: DeviceInformation = {
  async getDeviceInfo() {
    const library = await import('react-native-device-info');
    return {
      name: await library.getDeviceName(),
      manufacturer: await library.getManufacturer(),
      brand: library.getBrand(),
      model: library.getModel(),
      androidVersion: library.getSystemVersion(),
      apiLevel: await library.getApiLevel(),
      securityPatch: await library.getSecurityPatch(),
      isTablet: library.isTablet(),
      appVersion: library.getVersion(),
    };
  },
};
