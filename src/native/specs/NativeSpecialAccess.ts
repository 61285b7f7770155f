import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** The permissions that the user grants on a page of the system settings. */
export interface Spec extends TurboModule {
  isAccessGranted(accessName: string): Promise<boolean>;
  /** Resolves once the user is back in the app. Rejects with NO_ACTIVITY in the background. */
  openAccessSettings(accessName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenSpecialAccess');
