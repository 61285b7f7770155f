import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** simSlotIndex -1 selects the default SIM. */
  sendSms(
    requestId: number,
    phoneNumber: string,
    text: string,
    simSlotIndex: number,
  ): Promise<void>;
  cancelRequest(requestId: number): void;
  startCall(phoneNumber: string, usesSpeaker: boolean): Promise<void>;
  startActivity(
    action: string,
    uri: string | null,
    extras: CodegenTypes.UnsafeObject,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenMessaging');
