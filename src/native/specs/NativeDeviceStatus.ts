import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { DisplayInfo, LocaleInfo, UsageEvent } from '../../platform/device-status';

export interface Spec extends TurboModule {
  getDisplayInfo(): Promise<DisplayInfo>;
  getStorageStatus(): Promise<{ totalBytes: number; freeBytes: number }>;
  getMemoryStatus(): Promise<{ totalBytes: number; freeBytes: number; isLow: boolean }>;
  getUptimeMs(): Promise<number>;
  getLocaleInfo(): Promise<LocaleInfo>;
  listUsageEvents(startEpochMs: number, endEpochMs: number): Promise<UsageEvent[]>;
  getAppName(packageName: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDeviceStatus');
