import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  openPrompt(promptJson: string): Promise<void>;
  closePrompt(): Promise<void>;
  startService(noticeJson: string): Promise<void>;
  stopService(): Promise<void>;
  takePhoto(requestId: number, requestJson: string): Promise<void>;
  cancelRequest(requestId: number): void;
  readonly onPromptCallback: CodegenTypes.EventEmitter<number>;
  readonly onStopRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenCapture');
