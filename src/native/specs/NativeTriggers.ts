import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setWakeSources(sourcesJson: string): Promise<void>;
  /** Each item is a DeviceEvent as JSON. */
  takeStoredEvents(): Promise<string[]>;
  setAlarm(epochMs: number): Promise<void>;
  cancelAlarm(): Promise<void>;
  setShortcuts(shortcutsJson: string, disabledMessage: string): Promise<void>;
  pinShortcut(shortcutJson: string): Promise<void>;
  findPlacesJson(query: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenTriggers');
