import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** requestJson is a ShellRequest. Resolves with a ShellResult as JSON. */
  executeCommand(requestId: number, target: string, requestJson: string): Promise<string>;
  cancelRequest(requestId: number): void;
  /** Resolves with a RootAnswer. */
  requestRootAccess(): Promise<string>;
  releaseRootAccess(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenShell');
