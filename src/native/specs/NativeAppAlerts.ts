import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Shows nothing when the user has turned the app's notifications off. */
  showAlert(alertId: string, title: string, text: string, link: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenAppAlerts');
