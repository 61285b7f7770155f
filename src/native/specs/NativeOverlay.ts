import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** windowJson comes from serializeWindow. */
  showWindow(windowJson: string): Promise<void>;
  hideWindow(id: string): Promise<void>;
  setExclusion(exclusionJson: string): Promise<boolean>;
  showSystemToast(text: string, isLong: boolean): Promise<void>;
  /** `{ windowId, callbackId, argument }` as JSON. */
  readonly onCallback: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenOverlay');
