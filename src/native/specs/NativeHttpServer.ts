import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Options, requests and responses are the JSON of their types in src/platform/server.ts. */
export interface Spec extends TurboModule {
  startServer(optionsJson: string): Promise<number>;
  stopServer(): Promise<void>;
  sendResponse(requestId: number, responseJson: string): void;
  /** `{ requestId, request }` as JSON. */
  readonly onRequest: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenHttpServer');
