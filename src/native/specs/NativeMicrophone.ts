import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  recordAudio(requestId: number, requestJson: string): Promise<number>;
  finishRecording(): void;
  measureLevel(requestId: number, durationMs: number): Promise<string>;
  recognizeSpeech(requestId: number, language: string | null): Promise<string>;
  cancelRequest(requestId: number): void;
  readonly onStarted: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenMicrophone');
