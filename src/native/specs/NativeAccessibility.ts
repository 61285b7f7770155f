import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Each JSON text has the shape of the type of that name in src/platform. */
export interface Spec extends TurboModule {
  isServiceBound(): Promise<boolean>;
  isEnabledInSettings(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Resolves with a UiTree as JSON. */
  readTree(): Promise<string | null>;
  setChangeEventsEnabled(isEnabled: boolean): void;
  performGesture(strokesJson: string): Promise<void>;
  performNodeAction(nodeLocatorJson: string, nodeActionJson: string): Promise<boolean>;
  typeText(text: string): Promise<void>;
  performGlobalAction(action: string): Promise<void>;
  /** Resolves with a Screenshot as JSON. */
  takeScreenshot(): Promise<string>;
  readonly onAvailabilityChanged: CodegenTypes.EventEmitter<void>;
  readonly onScreenChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenAccessibility');
