import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects with KEY_LOST when the key that encrypted the secret no longer exists. */
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, value: string): Promise<void>;
  deleteSecret(alias: string): Promise<void>;
  listAliases(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenKeystore');
