import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  getVolume(stream: string): Promise<string>;
  setVolumeIndex(stream: string, index: number, showsSlider: boolean): Promise<void>;
  setStreamMuted(stream: string, isMuted: boolean): Promise<void>;
  isMicrophoneMuted(): Promise<boolean>;
  setMicrophoneMuted(isMuted: boolean): Promise<void>;
  listOutputs(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenVolume');
