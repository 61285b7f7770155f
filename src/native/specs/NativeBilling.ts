import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Every method rejects with STORE_UNREACHABLE when Play does not answer with success. */
export interface Spec extends TurboModule {
  /** Resolves to `owned`, `pending` or `notOwned`. */
  queryOwnership(productId: string): Promise<string>;
  queryPrice(productId: string): Promise<string | null>;
  launchPurchase(productId: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenBilling');
