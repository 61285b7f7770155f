import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  connect(transport: string, timeoutMs: number): Promise<void>;
  disconnect(): Promise<void>;
  pair(code: string): Promise<void>;
  closeTcpPort(): Promise<void>;
  showPairingPrompt(title: string, text: string, inputLabel: string | null): Promise<void>;
  hidePairingPrompt(): Promise<void>;
  openDeveloperSettings(): Promise<void>;
  readonly onConnectionLoss: CodegenTypes.EventEmitter<void>;
  readonly onPairingCode: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenAdb');
