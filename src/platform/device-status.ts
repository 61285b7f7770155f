export type DisplayInfo = {
  width: number;
  height: number;
  densityDpi: number;
  refreshRate: number;
  rotationDegrees: number;
};

export type WifiConnection = {
  ssid: string | null;
  bssid: string | null;
  signalDbm: number;
  frequencyMhz: number;
  linkSpeedMbps: number;
  ipAddress: string | null;
};

export type WifiScanResult = {
  ssid: string;
  bssid: string;
  signalDbm: number;
  frequencyMhz: number;
  /** As Android reports them: `[WPA2-PSK-CCMP][ESS]`. */
  capabilities: string;
};

export type BluetoothDevice = { name: string; address: string; isConnected: boolean };

export type CarrierInfo = {
  name: string;
  simName: string;
  countryCode: string;
  isSimReady: boolean;
  isRoaming: boolean;
  /** From 0 to 4. */
  signalLevel: number | null;
};

export type LocaleInfo = { locales: string[]; uses24HourClock: boolean };

/** An activity of packageName came to the front or left it. */
export type UsageEvent = {
  packageName: string;
  activityName: string;
  type: 'resumed' | 'paused' | 'shutdown';
  epochMs: number;
};

export type SensorName = 'light' | 'proximity' | 'acceleration' | 'pressure' | 'steps';

/** A call about hardware that the device lacks rejects with HARDWARE_MISSING. */
export interface DeviceStatus {
  getDisplayInfo(): Promise<DisplayInfo>;
  getWifiConnection(): Promise<WifiConnection | null>;
  /** isFresh is false when Android throttled the scan and the results are earlier ones. */
  scanWifi(signal: AbortSignal): Promise<{ isFresh: boolean; results: WifiScanResult[] }>;
  /** The paired devices. Rejects with BLUETOOTH_OFF. */
  listBluetoothDevices(): Promise<BluetoothDevice[]>;
  getCarrierInfo(): Promise<CarrierInfo>;
  getDataUsage(
    network: 'mobile' | 'wifi',
    startEpochMs: number,
    endEpochMs: number,
  ): Promise<{ receivedBytes: number; sentBytes: number }>;
  getStorageStatus(): Promise<{ totalBytes: number; freeBytes: number }>;
  getMemoryStatus(): Promise<{ totalBytes: number; freeBytes: number; isLow: boolean }>;
  getUptimeMs(): Promise<number>;
  getLocaleInfo(): Promise<LocaleInfo>;
  /** Oldest first. Android keeps these for a few days. */
  listUsageEvents(startEpochMs: number, endEpochMs: number): Promise<UsageEvent[]>;
  /** Returns packageName itself for an app that is not visible to this one. */
  getAppName(packageName: string): Promise<string>;
  /** Waits for the sensor's next values. */
  readSensor(name: SensorName, signal: AbortSignal): Promise<number[]>;
}

export type DeviceInfo = {
  name: string;
  manufacturer: string;
  brand: string;
  model: string;
  androidVersion: string;
  apiLevel: number;
  securityPatch: string;
  isTablet: boolean;
  appVersion: string;
};

export interface DeviceInformation {
  getDeviceInfo(): Promise<DeviceInfo>;
}

export type Coordinates = { latitude: number; longitude: number };

export type LocationFix = Coordinates & {
  accuracyMeters: number;
  altitudeMeters: number | null;
  speedMetersPerSecond: number | null;
  ageMs: number;
};

/** Android's own providers, without Play services. Both calls reject with LOCATION_OFF. */
export interface Positioning {
  /** The last fix of each provider. */
  listRecentFixes(): Promise<LocationFix[]>;
  /** Waits for a fix whose accuracy radius is at most maxAccuracyMeters. */
  waitForFix(maxAccuracyMeters: number, signal: AbortSignal): Promise<LocationFix>;
}
