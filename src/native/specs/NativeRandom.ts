import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getRandomBase64(byteCount: number): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenRandom');
