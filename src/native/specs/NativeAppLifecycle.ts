import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Android ignores this in the background unless the app may start activities from there. */
  bringToForeground(): Promise<void>;
  getSystemLocale(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenAppLifecycle');
