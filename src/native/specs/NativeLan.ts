import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Devices, items and events are the JSON of their types in src/platform/lan.ts. */
export interface Spec extends TurboModule {
  createIdentity(): Promise<string>;
  startNode(identityPem: string, address: string): Promise<string>;
  stopNode(): Promise<void>;
  setAccess(accessJson: string): Promise<void>;
  startPairing(sessionId: string, deviceJson: string): Promise<void>;
  startSending(
    sessionId: string,
    deviceJson: string,
    itemJson: string,
    localPath: string,
  ): Promise<void>;
  answerSession(sessionId: string, isAccepted: boolean): Promise<void>;
  cancelSession(sessionId: string): Promise<void>;
  readonly onEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenLan');
