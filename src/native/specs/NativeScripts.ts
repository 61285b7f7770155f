import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to a ScriptOutcome as JSON. */
  runScript(
    requestId: number,
    language: string,
    source: string,
    variablesJson: string,
    timeoutMs: number,
  ): Promise<string>;
  cancelScript(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenScripts');
