import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  playSound(requestId: number, requestJson: string): Promise<void>;
  speakText(requestId: number, requestJson: string): Promise<void>;
  cancelRequest(requestId: number): void;
  readonly onStarted: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenSound');
