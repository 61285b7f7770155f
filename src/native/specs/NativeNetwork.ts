import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type DownloadProgress = { requestId: number; receivedBytes: number; totalBytes: number };

/** Requests and results are the JSON of their types in src/platform/network.ts. */
export interface Spec extends TurboModule {
  sendRequest(requestId: number, requestJson: string): Promise<string>;
  exchangeTcp(requestId: number, messageJson: string): Promise<string>;
  exchangeUdp(requestId: number, messageJson: string): Promise<string>;
  exchangeWebSocket(requestId: number, messageJson: string): Promise<string>;
  cancelRequest(requestId: number): void;
  resolveHostname(host: string): Promise<string[]>;
  isHostReachable(host: string, timeoutMs: number): Promise<boolean>;
  readFingerprint(host: string, port: number, timeoutMs: number): Promise<string>;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DownloadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenNetwork');
