import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { LocationFix } from '../../platform/device-status';

export interface Spec extends TurboModule {
  readSensor(requestId: number, name: string): Promise<number[]>;
  listRecentFixes(): Promise<LocationFix[]>;
  waitForFix(requestId: number, maxAccuracyMeters: number): Promise<LocationFix>;
  cancelRequest(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenSensors');
