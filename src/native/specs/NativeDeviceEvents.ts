import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setSourceEnabled(source: string, isEnabled: boolean): Promise<void>;
  getStateJson(source: string): Promise<string>;
  /** A DeviceEvent as JSON. */
  readonly onEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDeviceEvents');
