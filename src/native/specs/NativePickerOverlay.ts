import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Takes a PickerOverlayContent and resolves with a PickerInput, both as JSON. */
  requestInput(contentJson: string): Promise<string>;
  hideOverlay(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenPickerOverlay');
