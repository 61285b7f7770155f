import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  wakeScreen(): Promise<void>;
  holdScreenOn(holdName: string, durationMs: number): Promise<void>;
  startVibration(timingsMs: number[], strengthPercent: number): Promise<void>;
  cancelVibration(): Promise<void>;
  isFlashlightOn(): Promise<boolean>;
  setFlashlight(isOn: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDeviceHardware');
