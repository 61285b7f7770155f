import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a list of InstalledApp as JSON. */
  listApps(): Promise<string>;
  /** Resolves with AppDetails as JSON. */
  getAppDetails(packageName: string): Promise<string | null>;
  getIconUri(packageName: string): Promise<string | null>;
  launchApp(packageName: string, isRestarted: boolean): Promise<void>;
  sendIntent(intentRequestJson: string): Promise<void>;
  endBackgroundProcess(packageName: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenApps');
