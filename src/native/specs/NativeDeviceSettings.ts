import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { DoNotDisturbMode, RingerMode } from '../../platform/device-settings';

export interface Spec extends TurboModule {
  getSetting(table: string, name: string): Promise<string | null>;
  putSystemSetting(name: string, value: string): Promise<void>;
  isSwitchOn(name: string): Promise<boolean>;
  trySetSwitch(name: string, isOn: boolean): Promise<boolean>;
  openSwitchPrompt(name: string, isOn: boolean): Promise<void>;
  openWifiPrompt(ssid: string, security: string, password: string): Promise<void>;
  getRingerMode(): Promise<RingerMode>;
  setRingerMode(mode: string): Promise<void>;
  getDoNotDisturbMode(): Promise<DoNotDisturbMode>;
  setDoNotDisturbMode(mode: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDeviceSettings');
