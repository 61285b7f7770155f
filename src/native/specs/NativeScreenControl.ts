import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a ScreenState as JSON. */
  getScreenState(): Promise<string>;
  setKeptOn(isKeptOn: boolean): Promise<void>;
  /** Resolves with Bounds as JSON. */
  showStopButton(label: string, isAtLeftEdge: boolean): Promise<string | null>;
  setStopButtonTransparent(isTransparent: boolean): Promise<void>;
  hideStopButton(): Promise<void>;
  readonly onStopPressed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenScreenControl');
