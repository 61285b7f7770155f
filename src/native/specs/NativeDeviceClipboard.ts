import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  readText(): Promise<string>;
  writeText(text: string, isSensitive: boolean): Promise<void>;
  clearContent(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDeviceClipboard');
