import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the key in Base64. */
  deriveKey(passphraseBase64: string, saltBase64: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenKeyDerivation');
