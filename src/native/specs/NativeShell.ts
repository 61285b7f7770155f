import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** requestJson is a ShellRequest. Resolves with a ShellResult as JSON. */
  executeCommand(requestId: number, target: string, requestJson: string): Promise<string>;
  cancelRequest(requestId: number): void;
  /** Resolves with a RootAnswer. */
  requestRootAccess(): Promise<string>;
  releaseRootAccess(): Promise<void>;
  /** requestJson is a UiServerRequest. Resolves with the response as JSON. */
  sendServerRequest(target: string, requestJson: string, timeoutMs: number): Promise<string>;
  /** Resolves with a Screenshot as JSON. */
  takeScreenshot(target: string): Promise<string>;
  /** Carries the target on which the server runs. */
  readonly onScreenChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenShell');
